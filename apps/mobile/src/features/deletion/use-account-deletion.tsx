import { useMutation } from '@tanstack/react-query';
import { getRestoreDeadline, type DeletionMode, type DeletionRequest } from '@wellness/domain';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useAccountServices, useServices } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';
import { useFormatters } from '../../i18n/use-formatters';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { usePinConfirmation } from '../app-lock/use-pin-confirmation';
import { useAuthFlow } from '../auth/auth-flow';

/** Confirms with the PIN, or with a button when there is none, then deletes the account and signs out. */
export function useAccountDeletion(mode: DeletionMode) {
  const { t } = useTranslation('deletion');
  const { sessionManager } = useServices();
  const { apiClient, syncEngine } = useAccountServices();
  const hasPin = useAccount().pinId !== null;
  const { confirmWithPin, pinSheet } = usePinConfirmation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const date = useFormatters().formatDate(getRestoreDeadline(useCurrentTime()), 'dayMonth');
  const title = t(`${mode}.confirmTitle`);

  const { mutate, isPending, error } = useMutation({
    async mutationFn(body: DeletionRequest) {
      // A restore can bring back only what the server has.
      if (body.mode === 'delete') await syncEngine.syncNow();
      await apiClient.request('POST /v1/account/deletion', { body });
      await sessionManager.signOut();
      useAuthFlow.setState({ deletionMessage: t(`${body.mode}.done`, { date }) });
    },
  });

  function deleteAccount(pin: string | null): void {
    setIsSheetVisible(false);
    mutate({ mode, pin });
  }

  function requestDeletion(): void {
    if (hasPin) confirmWithPin({ title, message: t(`${mode}.pinMessage`, { date }), onConfirm: deleteAccount });
    else setIsSheetVisible(true);
  }

  const confirmationSheet = pinSheet ?? (
    <ConfirmSheet
      isVisible={isSheetVisible}
      onClose={() => setIsSheetVisible(false)}
      title={title}
      message={t(`${mode}.confirmMessage`, { date })}
      confirmLabel={t(`${mode}.action`)}
      confirmIcon={TrashIcon}
      isDestructive
      onConfirm={() => deleteAccount(null)}
    />
  );

  return { requestDeletion, confirmationSheet, isPending, error };
}
