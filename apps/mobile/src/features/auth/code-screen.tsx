import { SIGN_IN_CODE_LENGTH } from '@wellness/domain';
import { Redirect, router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '../../data/api/api-error';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useServices } from '../../data/services-context';
import { artworks } from '../../ui/artworks';
import { Button } from '../../ui/button';
import { CodeField } from '../../ui/code-field';
import { PageHeading } from '../../ui/headings';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useAuthFlow, type SentCode } from './auth-flow';
import { deleteSavedAuthFlow, saveAuthFlow } from './auth-flow-storage';
import { ResendCode } from './resend-code';
import { SignUpProgress } from './sign-up-progress';
import { StepIllustration } from './step-illustration';
import { useSubmitCode } from './use-submit-code';

const UNUSABLE_CODE_ERRORS = ['code_expired', 'code_used', 'code_attempts_exceeded', 'sign_up_token_invalid'] as const;

export function CodeScreen() {
  const sentCode = useAuthFlow((flow) => flow.sentCode);
  return sentCode === null ? <Redirect href="/sign-in" /> : <CodeStep sentCode={sentCode} />;
}

function CodeStep({ sentCode }: { sentCode: SentCode }) {
  const { t } = useTranslation(['auth', 'common']);
  const services = useServices();
  const getErrorMessage = useErrorMessage();
  const flow = useAuthFlow();
  const isSignUp = flow.hasDataConsent;
  const [code, setCode] = useState('');
  const { mutate, isPending, error, reset: clearError } = useSubmitCode(sentCode);
  const isCodeUnusable = hasErrorCode(error, ...UNUSABLE_CODE_ERRORS);
  const isCodeRefused = isCodeUnusable || hasErrorCode(error, 'code_wrong');
  const errorMessage = error && getErrorMessage(error);

  useEffect(() => void saveAuthFlow(services, flow), [services, flow]);
  useEffect(() => () => void deleteSavedAuthFlow(services), [services]);

  function changeCode(newCode: string) {
    setCode(newCode);
    if (error) clearError();
  }

  function submitCode(completeCode: string) {
    if (!isPending) mutate(completeCode);
  }

  return (
    <Screen
      headerLeading={isSignUp && <SignUpProgress stepName="code" />}
      footer={
        <>
          {errorMessage !== null && !isCodeRefused && <Notice kind="error" message={errorMessage} />}
          <Button
            label={t('common:actions.continue')}
            disabled={code.length < SIGN_IN_CODE_LENGTH || isCodeRefused}
            loading={isPending}
            onPress={() => submitCode(code)}
          />
        </>
      }
    >
      <StepIllustration artwork={artworks.mail} />
      <Column>
        <PageHeading title={t('code.title')} message={t('code.message')} align="center" />
        <Row wrap justify="center" style={styles.recipient}>
          <Text variant="bodyStrong" align="center" style={styles.email}>
            {sentCode.email}
          </Text>
          <Button
            variant="link"
            label={t('code.change')}
            aria-label={t('code.changeLabel')}
            style={styles.changeLink}
            onPress={() => router.dismissTo(isSignUp ? '/email' : '/sign-in')}
          />
        </Row>
      </Column>
      <CodeField
        label={t('code.label')}
        length={SIGN_IN_CODE_LENGTH}
        value={code}
        error={isCodeRefused ? errorMessage : null}
        onChangeText={changeCode}
        onComplete={submitCode}
        autoFocus
      />
      <ResendCode sentCode={sentCode} isCodeUnusable={isCodeUnusable} onResent={() => changeCode('')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  recipient: { marginTop: -spacing.sm },
  email: { maxWidth: '100%' },
  // The touch target extends beyond the line of text.
  changeLink: { marginVertical: -10 },
});
