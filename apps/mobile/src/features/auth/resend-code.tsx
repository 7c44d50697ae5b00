import { SECOND_MS } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useCurrentTime } from '../../data/use-current-time';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import type { SentCode } from './auth-flow';
import { useSendCode } from './use-send-code';

interface ResendCodeProps {
  sentCode: SentCode;
  /** Skips the countdown. */
  isCodeUnusable: boolean;
  onResent: () => void;
}

export function ResendCode({ sentCode, isCodeUnusable, onResent }: ResendCodeProps) {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const { mutate: sendCode, isPending, isSuccess, error } = useSendCode();
  const nowMs = Math.max(useCurrentTime(SECOND_MS).getTime(), sentCode.sentAtMs);
  const remainingSeconds = Math.ceil((sentCode.resendAtMs - nowMs) / SECOND_MS);
  const canResend = isCodeUnusable || remainingSeconds <= 0;

  return (
    <Column>
      {isSuccess && !canResend && <Notice kind="success" isAnnounced message={t('code.resent')} />}
      {error && <Notice kind="error" message={getErrorMessage(error)} />}
      {!isCodeUnusable && (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {canResend ? t('code.checkSpam') : t('code.resendCountdown', { count: remainingSeconds })}
        </Text>
      )}
      {canResend && (
        <Button
          variant="link"
          label={t('code.resend')}
          loading={isPending}
          onPress={() => sendCode(sentCode, { onSuccess: onResent })}
        />
      )}
    </Column>
  );
}
