import { parseParentEmail } from '@wellness/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAccount } from '../../data/services-context';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip';
import { PageHeading } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { LANGUAGE_OPTIONS } from '../account/language-options';
import { StepIllustration } from '../auth/step-illustration';
import { screeningArtworks } from '../screenings/screening-artworks';
import { ParentVisibilityLines } from './parent-visibility-lines';
import { RequestPreviewSheet } from './request-preview-sheet';
import { useConsentOverview } from './use-consent';

const TEXT_KEY_BY_ERROR_CODE = {
  email_invalid: 'auth:errors.email_invalid',
  parent_email_is_own: 'errors.parent_email_is_own',
} as const;

export function AskParentScreen() {
  const { t } = useTranslation(['consent', 'auth']);
  const account = useAccount();
  const currentRequest = useConsentOverview().data?.request;
  const [emailText, setEmailText] = useState(currentRequest?.parentEmail ?? '');
  const [language, setLanguage] = useState(currentRequest?.language ?? account.language);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsedEmail = parseParentEmail(emailText, account.email);
  const { errorCode } = parsedEmail;
  const isReaddressing = currentRequest && errorCode === null && parsedEmail.email !== currentRequest.parentEmail;

  function handleEmailChange(text: string): void {
    setEmailText(text);
    setIsSubmitted(false);
  }

  function handleSubmit(): void {
    if (errorCode === null) Keyboard.dismiss();
    setIsSubmitted(true);
  }

  return (
    <Screen footer={<Button label={t('form.preview')} onPress={handleSubmit} />}>
      <StepIllustration artwork={screeningArtworks.twoCups} />
      <PageHeading title={t('form.title')} message={t('form.message')} align="center" />
      <TextField
        label={t('form.email')}
        value={emailText}
        error={isSubmitted && errorCode !== null ? t(TEXT_KEY_BY_ERROR_CODE[errorCode]) : null}
        onChangeText={handleEmailChange}
        onSubmitEditing={handleSubmit}
        inputMode="email"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Column>
        <Text variant="label">{t('form.language')}</Text>
        <ChipGroup label={t('form.language')} options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} />
      </Column>
      {isReaddressing ? (
        <Notice message={t('form.readdressNotice', { email: currentRequest.parentEmail })} />
      ) : (
        <ParentVisibilityLines />
      )}
      {errorCode === null && (
        <RequestPreviewSheet
          request={{ parentEmail: parsedEmail.email, language }}
          isVisible={isSubmitted}
          onClose={() => setIsSubmitted(false)}
          onSent={navigateBack}
        />
      )}
    </Screen>
  );
}
