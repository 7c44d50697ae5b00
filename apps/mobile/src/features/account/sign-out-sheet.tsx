import { useMutation } from '@tanstack/react-query';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccount, useAccountServices, useServices } from '../../data/services-context';
import { DRAFT_KEY_PREFIX } from '../../data/values/value-store';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Notice } from '../../ui/notice';
import { showToast } from '../../ui/toast';

interface SignOutSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isVisible, onClose }: SignOutSheetProps) {
  // Counting drafts lists every storage key, so a closed sheet counts nothing.
  return isVisible ? <OpenSignOutSheet onClose={onClose} /> : null;
}

function OpenSignOutSheet({ onClose }: Pick<SignOutSheetProps, 'onClose'>) {
  const { t } = useTranslation('account');
  const getErrorMessage = useErrorMessage();
  const { sessionManager } = useServices();
  const { syncEngine, accountValues } = useAccountServices();
  const canBackUp = useAccount().state === 'active';
  const unsyncedCount = useSyncExternalStore(syncEngine.activity.subscribe, () => syncEngine.countUnsynced());
  const draftCount = accountValues.listKeys(DRAFT_KEY_PREFIX).length;
  const hasLocalOnlyItems = unsyncedCount + draftCount > 0;
  const backup = useMutation({ mutationFn: () => syncEngine.syncNow() });
  const signOut = useMutation({
    mutationFn: () => sessionManager.signOut(),
    onError: (error) => showToast({ kind: 'error', message: getErrorMessage(error) }),
  });
  const backupAction = { label: t('signOut.backUpNow'), loading: backup.isPending, onPress: () => backup.mutate() };

  return (
    <ConfirmSheet
      isVisible
      onClose={onClose}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t(hasLocalOnlyItems ? 'signOut.confirmUnsynced' : 'signOut.action')}
      confirmIcon={SignOutIcon}
      cancelLabel={t('signOut.cancel')}
      isDestructive={hasLocalOnlyItems}
      loading={signOut.isPending}
      onConfirm={() => signOut.mutate()}
    >
      {unsyncedCount > 0 && (
        <Notice
          kind="error"
          title={t('signOut.unsyncedTitle')}
          message={t('signOut.unsynced', { count: unsyncedCount })}
          action={canBackUp ? backupAction : undefined}
        />
      )}
      {unsyncedCount > 0 && backup.isSuccess && <Notice isAnnounced message={t('signOut.backupFailed')} />}
      {draftCount > 0 && (
        <Notice kind="error" title={t('signOut.draftsTitle')} message={t('signOut.drafts', { count: draftCount })} />
      )}
    </ConfirmSheet>
  );
}
