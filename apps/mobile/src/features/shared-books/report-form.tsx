import { useMutation } from '@tanstack/react-query';
import { BOOK_REPORT_REASONS, type BookReportInput, type BookReportReason } from '@wellness/domain';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccountServices, useServices } from '../../data/services-context';
import { Button } from '../../ui/button';
import { RadioGroup } from '../../ui/choice';
import { IconLine } from '../../ui/icon-line';
import { Notice } from '../../ui/notice';

interface ReportFormProps extends Pick<BookReportInput, 'reportedUserId' | 'entryId'> {
  bookId: string;
  onSent: () => void;
}

export function ReportForm({ bookId, onSent, ...subject }: ReportFormProps) {
  const { t } = useTranslation('shared-books');
  const { random } = useServices();
  const { apiClient } = useAccountServices();
  const getErrorMessage = useErrorMessage();
  const [id] = useState(() => random.generateId());
  const [selectedReason, setSelectedReason] = useState<BookReportReason | null>(null);
  const {
    mutate: sendReport,
    isPending,
    error,
  } = useMutation({
    mutationFn: (reason: BookReportReason) =>
      apiClient.request('POST /v1/books/:bookId/reports', { params: { bookId }, body: { ...subject, id, reason } }),
    onSuccess: onSent,
  });

  return (
    <>
      <RadioGroup
        isCompact
        label={t('report.title')}
        options={BOOK_REPORT_REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
        value={selectedReason}
        onChange={setSelectedReason}
      />
      <IconLine icon={LifebuoyIcon}>{t('report.notUrgent')}</IconLine>
      {error && <Notice kind="error" message={getErrorMessage(error)} />}
      <Button
        label={t('report.send')}
        disabled={selectedReason === null}
        loading={isPending}
        onPress={() => selectedReason && sendReport(selectedReason)}
      />
    </>
  );
}
