import { useMutation } from '@tanstack/react-query';
import { getRestoreDeadline } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccount, useAccountServices, useServices } from '../../data/services-context';
import { useFormatters } from '../../i18n/use-formatters';
import { artworks } from '../../ui/artworks';
import { Button } from '../../ui/button';
import { PageHeading } from '../../ui/headings';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { useTheme } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { usePinConfirmation } from '../app-lock/use-pin-confirmation';
import { useHasArtworkSpace } from '../auth/step-illustration';
import { useAccountDeletion } from './use-account-deletion';

export function RestoreScreen() {
  const { t } = useTranslation('deletion');
  const { formatDate } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { sessionManager } = useServices();
  const { apiClient } = useAccountServices();
  const { deletedAt, role } = useAccount();
  const { confirmWithPin, pinSheet } = usePinConfirmation();
  const { isLargeText } = useTheme();
  const hasArtworkSpace = useHasArtworkSpace();
  const erasure = useAccountDeletion('erase');
  const signOut = useMutation({ mutationFn: () => sessionManager.signOut() });
  const restoration = useMutation({
    async mutationFn(pin: string | null) {
      await sessionManager.saveAccount(await apiClient.request('POST /v1/account/restoration', { body: { pin } }));
      showToast({ message: t('restore.done') });
    },
  });
  const error = restoration.error ?? erasure.error ?? signOut.error;

  // After a restore, the navigator is about to leave this screen.
  if (deletedAt === null) return null;

  const heading = {
    title: t(role === 'youth' ? 'restore.youthTitle' : 'restore.adultTitle'),
    message: t('restore.message', {
      deletionDate: formatDate(deletedAt, 'dayMonth'),
      deadline: formatDate(getRestoreDeadline(deletedAt), 'dayMonth'),
    }),
  };
  const eraseAction = { label: t('erase.action'), loading: erasure.isPending, onPress: erasure.requestDeletion };
  const parentNotice = role === 'parent' && <Notice message={t('restore.parentNote')} />;
  return (
    <Screen
      onBack={() => signOut.mutate()}
      footer={
        <>
          {error && <Notice kind="error" message={getErrorMessage(error)} />}
          <Button
            label={t('restore.action')}
            loading={restoration.isPending}
            onPress={() => confirmWithPin({ message: t('restore.pinMessage'), onConfirm: restoration.mutate })}
          />
          <Button variant="secondary" label={t('restore.leave')} onPress={() => signOut.mutate()} />
        </>
      }
    >
      {/* With large text, the artwork of a StateView would push eraseAction behind the footer. */}
      {isLargeText ? (
        <>
          <PageHeading {...heading} align="center" />
          <Button variant="link" {...eraseAction} />
          {parentNotice}
        </>
      ) : (
        <StateView
          kind="empty"
          isCompact={!hasArtworkSpace}
          artwork={artworks.emptyTrends}
          {...heading}
          secondaryAction={eraseAction}
        >
          {parentNotice}
        </StateView>
      )}
      {pinSheet}
      {erasure.confirmationSheet}
    </Screen>
  );
}
