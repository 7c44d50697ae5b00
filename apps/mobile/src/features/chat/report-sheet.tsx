import { CHAT_REPORT_REASONS, type ChatMessage, type ChatReportReason } from '@wellness/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorMessage } from '../../data/api/use-error-message';
import { Button } from '../../ui/button';
import { RadioGroup } from '../../ui/choice';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { CompanionMark } from './companion-mark';
import { useReportReply } from './use-chat-history';

export function ReportSheet({ message, onClose }: { message: ChatMessage; onClose: () => void }) {
  const { t } = useTranslation('chat');
  const getErrorMessage = useErrorMessage();
  const { mutate: reportReply, isPending, error } = useReportReply(message.id);
  const [reason, setReason] = useState<ChatReportReason | null>(null);

  function handleReported(): void {
    onClose();
    showToast({ message: t('report.done') });
  }

  function handleSubmit(): void {
    if (reason !== null) reportReply(reason, { onSuccess: handleReported });
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('report.title')}
      message={t('report.message')}
      footer={
        <>
          {error && <Notice kind="error" message={getErrorMessage(error)} />}
          <Button label={t('report.submit')} disabled={reason === null} loading={isPending} onPress={handleSubmit} />
        </>
      }
    >
      <Row align="flex-start">
        <CompanionMark size={32} />
        <Text variant="bodySmall" style={styles.reply}>
          {message.reply?.text}
        </Text>
      </Row>
      <RadioGroup
        isCompact
        label={t('report.reasonLabel')}
        options={CHAT_REPORT_REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reply: { flex: 1, alignSelf: 'center' },
});
