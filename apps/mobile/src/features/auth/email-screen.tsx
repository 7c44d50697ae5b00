import { getRegion, type Region } from '@wellness/domain';
import { Redirect } from 'expo-router';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { useTranslation } from 'react-i18next';
import { artworks } from '../../ui/artworks';
import { PageHeading } from '../../ui/headings';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useAuthFlow } from './auth-flow';
import { EmailField, SendCodeFooter } from './email-form-controls';
import { SignUpProgress } from './sign-up-progress';
import { StepIllustration } from './step-illustration';
import { useEmailForm } from './use-email-form';

export function EmailScreen() {
  const { profile, hasDataConsent } = useAuthFlow();
  if (profile === null || !hasDataConsent) return <Redirect href="/sign-up" />;
  return <EmailStep region={getRegion(profile.countryCode)} />;
}

function EmailStep({ region }: { region: Region }) {
  const { t } = useTranslation('auth');
  const form = useEmailForm(region);
  return (
    <Screen headerLeading={<SignUpProgress stepName="email" />} footer={<SendCodeFooter form={form} />}>
      <StepIllustration artwork={artworks.mail} />
      <PageHeading title={t('email.title')} message={t('email.message')} align="center" />
      <EmailField form={form} autoFocus />
      <Notice kind="success" icon={LockKeyIcon} message={t('email.privacy')} />
    </Screen>
  );
}
