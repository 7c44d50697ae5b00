import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/services-context';
import { useAnnouncement } from '../../ui/announce';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Screen } from '../../ui/screen';
import { FailureView } from './failure-view';

export function StorageFailureScreen() {
  const { t } = useTranslation(['crisis', 'account', 'common']);
  const { sessionManager } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const signOut = useMutation({ mutationFn: () => sessionManager.signOut() });
  const retry = useMutation({
    mutationFn: () => sessionManager.restoreSession().then(() => sessionManager.store.getState().status),
  });
  const hasRetryFailed = retry.data === 'storage_failed';
  useAnnouncement(hasRetryFailed ? t('failure.retryFailed') : null);

  // Signing out deletes unsynced writing, so it is offered only after a retry has failed.
  const signOutAction = { label: t('account:startAgain.action'), onPress: () => setIsSheetVisible(true) };

  return (
    <Screen navigation="none" isScrollable={false} isPadded={false}>
      <FailureView
        title={t('failure.storageTitle')}
        message={t(hasRetryFailed ? 'failure.retryFailed' : 'failure.storageMessage')}
        onRetry={retry.mutate}
        isRetrying={retry.isPending}
        secondaryAction={hasRetryFailed ? signOutAction : undefined}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('account:startAgain.title')}
        message={t('account:startAgain.message')}
        confirmLabel={t('account:signOut.action')}
        isDestructive
        loading={signOut.isPending}
        error={signOut.isError ? t('common:errors.unknown') : null}
        onConfirm={() => signOut.mutate()}
      />
    </Screen>
  );
}
