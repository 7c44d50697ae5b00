import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/services-context';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { FailureView } from './failure-view';

export function StorageFailureScreen() {
  const { t } = useTranslation(['crisis', 'account', 'common']);
  const { sessionManager } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const signOut = useMutation({
    mutationFn: () => sessionManager.signOut(),
    onError: () => showToast({ kind: 'error', message: t('common:errors.unknown') }),
  });
  const retry = useMutation({
    mutationFn: () => sessionManager.restoreSession(),
    onSuccess() {
      if (sessionManager.store.getState().status !== 'storage_failed') return;
      showToast({ kind: 'error', message: t('failure.retryFailed') });
    },
  });

  // Signing out deletes unsynced writing, so it is offered only after a retry has failed.
  const signOutAction = { label: t('account:startAgain.action'), onPress: () => setIsSheetVisible(true) };

  return (
    <Screen navigation="none">
      <FailureView
        cause="storage"
        onRetry={retry.mutate}
        isRetrying={retry.isPending}
        secondaryAction={retry.isSuccess ? signOutAction : undefined}
        onOpenHotlines={() => router.push('/help/hotlines')}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('account:signOut.title')}
        message={t('account:startAgain.message')}
        confirmLabel={t('account:signOut.action')}
        isDestructive
        loading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
      />
    </Screen>
  );
}
