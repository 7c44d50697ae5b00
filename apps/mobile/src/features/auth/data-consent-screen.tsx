import { getRegion } from '@wellness/domain';
import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Checkbox } from '../../ui/choice';
import { PageHeading } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useAuthFlow } from './auth-flow';
import { DataStorageSummary } from './data-storage-summary';
import { SignUpProgress } from './sign-up-progress';
import { useCreateAccount } from './use-create-account';

const LINKED_NOTICE_NAMES = ['privacy', 'terms'] as const;

export function DataConsentScreen() {
  const { t } = useTranslation(['auth', 'legal-notices']);
  const getErrorMessage = useErrorMessage();
  const { profile, hasDataConsent, sentCode, signUpToken } = useAuthFlow();
  const { mutate: createAccount, isPending, error } = useCreateAccount();
  if (profile === null) return <Redirect href="/sign-up" />;

  const region = getRegion(profile.countryCode);
  const submitConsent = () => {
    // After a sign-in that found no account, the address is already verified, but only in that region.
    if (signUpToken !== null && sentCode?.region === region) createAccount({ profile, signUpToken });
    else router.push('/email');
  };

  return (
    <Screen
      headerLeading={<SignUpProgress stepName="dataConsent" />}
      footer={
        <>
          <Checkbox
            label={t('dataConsent.agreement')}
            description={t('dataConsent.withdrawal')}
            isChecked={hasDataConsent}
            onChange={(isChecked) => useAuthFlow.setState({ hasDataConsent: isChecked })}
          />
          {error && <Notice kind="error" message={getErrorMessage(error)} />}
          <Button
            label={t('dataConsent.continue')}
            disabled={!hasDataConsent}
            loading={isPending}
            onPress={submitConsent}
          />
        </>
      }
    >
      <PageHeading title={t('dataConsent.title')} message={t('dataConsent.message')} />
      <Column gap="xxs">
        <DataStorageSummary region={region} />
        <ButtonRow>
          {LINKED_NOTICE_NAMES.map((name) => (
            <Button
              key={name}
              variant="link"
              size="small"
              label={t(`legal-notices:${name}.title`)}
              onPress={() => router.push(`/legal/${name}`)}
            />
          ))}
        </ButtonRow>
      </Column>
    </Screen>
  );
}
