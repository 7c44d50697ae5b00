import { getTimeOfDay, REGION_BY_COUNTRY } from '@wellness/domain';
import { useFocusEffect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';
import { PageHeading } from '../../ui/headings';
import { Screen } from '../../ui/screen';
import { useAuthFlow } from './auth-flow';
import { CountryChips } from './country-chips';
import { EmailField, SendCodeFooter } from './email-form-controls';
import { StepScene } from './step-illustration';
import { useEmailForm } from './use-email-form';
import { useSignInCountry } from './use-sign-in-country';

/** A code that this screen requests never creates an account from an abandoned sign-up. */
function clearDataConsent() {
  useAuthFlow.setState({ hasDataConsent: false });
}

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const timeOfDay = getTimeOfDay(useCurrentTime(), useServices().clock.getTimeZone());
  const country = useSignInCountry();
  const form = useEmailForm(REGION_BY_COUNTRY[country]);
  useFocusEffect(clearDataConsent);

  return (
    <Screen footer={<SendCodeFooter form={form} />}>
      <StepScene name={timeOfDay} />
      <PageHeading title={t('signIn.title')} message={t('signIn.message')} />
      <CountryChips
        label={t('signIn.country')}
        value={country}
        onChange={(signInCountry) => useAuthFlow.setState({ signInCountry })}
      />
      <EmailField form={form} />
    </Screen>
  );
}
