import { getTimeOfDay, REGION_BY_COUNTRY } from '@wellness/domain';
import { useFocusEffect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useServices } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';
import { PageHeading } from '../../ui/headings';
import { Scene } from '../../ui/scene';
import { Screen } from '../../ui/screen';
import { useTheme } from '../../ui/theme';
import { shapes } from '../../ui/tokens';
import { useAuthFlow } from './auth-flow';
import { CountryChips } from './country-chips';
import { EmailField, SendCodeFooter } from './email-form-controls';
import { useEmailForm } from './use-email-form';
import { useSignInCountry } from './use-sign-in-country';

const SCENE_HEIGHT = 190;
/** Below this window height, the scene would push the e-mail field off the screen. */
const SCENE_MIN_WINDOW_HEIGHT = 720;

/** A code that this screen requests never creates an account from an abandoned sign-up. */
function clearDataConsent() {
  useAuthFlow.setState({ hasDataConsent: false });
}

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const { isLargeText } = useTheme();
  const hasScene = useWindowDimensions().height >= SCENE_MIN_WINDOW_HEIGHT && !isLargeText;
  const timeOfDay = getTimeOfDay(useCurrentTime(), useServices().clock.getTimeZone());
  const country = useSignInCountry();
  const form = useEmailForm(REGION_BY_COUNTRY[country]);
  useFocusEffect(clearDataConsent);

  return (
    <Screen footer={<SendCodeFooter form={form} />}>
      {hasScene && <Scene name={timeOfDay} height={SCENE_HEIGHT} hasContentEdge={false} style={shapes.card} />}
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
