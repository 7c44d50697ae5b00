import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountServices } from '../../data/services-context';
import { useAccountValue } from '../../data/values/use-stored-value';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { showToast } from '../../ui/toast';
import { LAST_IMPORT_TIME, undoLastImport } from './last-import';

export function UndoImportButton({ onUndone }: { onUndone?: () => void }) {
  const { t } = useTranslation('data-import');
  const accountServices = useAccountServices();
  const [lastImportTime] = useAccountValue(LAST_IMPORT_TIME);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const undo = useMutation({
    networkMode: 'always',
    mutationFn: () => undoLastImport(accountServices),
    onSuccess({ keptCount }) {
      setIsSheetVisible(false);
      showToast({ message: keptCount === 0 ? t('undo.done') : t('undo.kept', { count: keptCount }) });
      onUndone?.();
    },
  });

  return (
    <>
      {lastImportTime !== null && (
        <Button variant="link" label={t('undo.action')} onPress={() => setIsSheetVisible(true)} />
      )}
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('undo.title')}
        message={t('undo.message')}
        confirmLabel={t('undo.confirm')}
        cancelLabel={t('undo.cancel')}
        onConfirm={() => undo.mutate()}
        isDestructive
        loading={undo.isPending}
        error={undo.isError ? t('undo.failed') : undefined}
      />
    </>
  );
}
