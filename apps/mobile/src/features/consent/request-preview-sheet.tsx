import { composeConsentMessage, type ConsentRequestInput } from '@wellness/domain';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccount } from '../../data/services-context';
import { LanguageOverride } from '../../i18n/language-override';
import { Card } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { useRequestConsent } from './use-consent';

function MessagePreview() {
  const { t } = useTranslation('consent-message');
  const { displayName } = useAccount();
  const message = composeConsentMessage((key, values) => t(key, values), displayName);
  return (
    <Card style={styles.message}>
      <Text variant="heading">{message.subject}</Text>
      {message.paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="bodySmall">
          {paragraph}
        </Text>
      ))}
      <Text variant="label" weight="bold" color="link" style={styles.link}>
        {message.actionLabel}
      </Text>
      <Text variant="caption" color="textSecondary">
        {message.closingParagraphs.join(' ')}
      </Text>
    </Card>
  );
}

interface RequestPreviewSheetProps {
  request: ConsentRequestInput;
  isVisible: boolean;
  onClose: () => void;
  onSent?: () => void;
}

/** Every request is sent from here, so the young person always sees the message first. */
export function RequestPreviewSheet({ request, isVisible, onClose, onSent }: RequestPreviewSheetProps) {
  const { t } = useTranslation('consent');
  const getErrorMessage = useErrorMessage();
  const { mutate: requestConsent, reset: resetRequest, isPending, error } = useRequestConsent();
  const email = request.parentEmail;

  function handleClose(): void {
    if (error) resetRequest();
    onClose();
  }

  function handleSent(): void {
    onClose();
    onSent?.();
    showToast({ kind: 'success', message: t('preview.sent', { email }) });
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={handleClose}
      title={t('preview.title')}
      message={t('preview.recipient', { email })}
      confirmLabel={t('preview.send')}
      confirmIcon={PaperPlaneTiltIcon}
      cancelLabel={t('preview.cancel')}
      loading={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={() => requestConsent(request, { onSuccess: handleSent })}
    >
      <LanguageOverride language={request.language}>
        <MessagePreview />
      </LanguageOverride>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.md },
  link: { textDecorationLine: 'underline' },
});
