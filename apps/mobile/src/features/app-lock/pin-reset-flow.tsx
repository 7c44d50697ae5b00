import { useMutation } from '@tanstack/react-query';
import { SIGN_IN_CODE_LENGTH } from '@wellness/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccount, useAccountServices, useServices } from '../../data/services-context';
import { artworks } from '../../ui/artworks';
import { Button } from '../../ui/button';
import { CodeField } from '../../ui/code-field';
import { PageHeading } from '../../ui/headings';
import { Screen } from '../../ui/screen';
import { StepIllustration } from '../auth/step-illustration';
import { useAppLock } from './app-lock-context';
import { PinResetStatus } from './pin-reset-status';

/** Runs on a locked phone, so it never shows the account's address. */
export function PinResetFlow({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['app-lock', 'common']);
  const getErrorMessage = useErrorMessage();
  const { sessionManager } = useServices();
  const { apiClient } = useAccountServices();
  const { pinResetAt } = useAccount();
  const { setIsPinOffered } = useAppLock();
  const [isCodeStep, setIsCodeStep] = useState(false);
  const [code, setCode] = useState('');

  const submission = useMutation({
    async mutationFn(completeCode: string) {
      const account = await apiClient.request('POST /v1/pin/reset', { body: { code: completeCode } });
      setIsPinOffered(account.pinId === null);
      await sessionManager.saveAccount(account);
    },
    onSuccess: () => setIsCodeStep(false),
  });

  function changeCode(newCode: string): void {
    setCode(newCode);
    submission.reset();
  }

  const codeRequest = useMutation({
    mutationFn: () => apiClient.request('POST /v1/pin/reset-code'),
    onSuccess() {
      changeCode('');
      setIsCodeStep(true);
    },
  });

  if (!isCodeStep) {
    return (
      <PinResetStatus
        pinResetAt={pinResetAt}
        isPending={codeRequest.isPending}
        error={codeRequest.error}
        onContinue={() => codeRequest.mutate()}
        onBack={onClose}
      />
    );
  }

  const error = codeRequest.error ?? submission.error;
  return (
    <Screen
      onBack={() => setIsCodeStep(false)}
      footer={
        <Button
          label={t('common:actions.continue')}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          loading={submission.isPending}
          onPress={() => submission.mutate(code)}
        />
      }
    >
      <StepIllustration artwork={artworks.mail} />
      <PageHeading title={t('reset.codeTitle')} message={t('reset.codeMessage')} align="center" />
      <CodeField
        label={t('reset.codeLabel')}
        value={code}
        error={error && getErrorMessage(error)}
        onChangeText={changeCode}
        onComplete={submission.mutate}
        autoFocus
      />
      <Button
        variant="link"
        label={t('reset.resend')}
        loading={codeRequest.isPending}
        onPress={() => codeRequest.mutate()}
      />
    </Screen>
  );
}
