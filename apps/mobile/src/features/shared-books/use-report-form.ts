import { useMutation } from '@tanstack/react-query';
import type { BookReportInput, BookReportReason } from '@wellness/domain';
import { useState } from 'react';
import { useAccountServices, useServices } from '../../data/services-context';

interface ReportFormOptions extends Pick<BookReportInput, 'reportedUserId' | 'entryId'> {
  bookId: string;
  onSent: () => void;
}

export function useReportForm({ bookId, onSent, ...subject }: ReportFormOptions) {
  const { random } = useServices();
  const { apiClient } = useAccountServices();
  const [id] = useState(() => random.generateId());
  const [selectedReason, setSelectedReason] = useState<BookReportReason | null>(null);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (reason: BookReportReason) =>
      apiClient.request('POST /v1/books/:bookId/reports', { params: { bookId }, body: { ...subject, id, reason } }),
    onSuccess: onSent,
  });

  function sendReport(): void {
    if (selectedReason !== null) mutate(selectedReason);
  }

  return { selectedReason, setSelectedReason, sendReport, isPending, error };
}
