import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { Button } from '../../ui/button';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useIsWindowShort } from '../../ui/progress-screen';
import { Sheet } from '../../ui/sheet';
import { showToast } from '../../ui/toast';
import { CompanionMark } from './companion-mark';
import { useDeleteChatHistory } from './use-chat-history';

/** Both steps render the same Sheet, because iOS cannot present a modal while another is closing. */
export function AboutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('chat');
  const getErrorMessage = useErrorMessage();
  const { mutate: deleteHistory, isPending, error } = useDeleteChatHistory();
  const isWindowShort = useIsWindowShort();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function handleDeleted(): void {
    onClose();
    showToast({ message: t('deleteHistory.done') });
  }

  if (isConfirmingDeletion) {
    return (
      <Sheet
        isVisible
        onClose={onClose}
        title={t('deleteHistory.title')}
        message={t('deleteHistory.message')}
        footer={
          <>
            {error && <Notice kind="error" message={getErrorMessage(error)} />}
            <Button
              variant="destructive"
              icon={TrashIcon}
              label={t('deleteHistory.confirm')}
              loading={isPending}
              onPress={() => deleteHistory(undefined, { onSuccess: handleDeleted })}
            />
            <Button variant="secondary" label={t('deleteHistory.cancel')} onPress={onClose} />
          </>
        }
      />
    );
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      header={!isWindowShort && <CompanionMark size={64} />}
      title={t('about.title')}
      message={t('about.message')}
      footer={
        <Button
          variant="secondary"
          icon={TrashIcon}
          label={t('deleteHistory.action')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      }
    >
      <Column gap="md">
        <IconLine icon={EyeSlashIcon}>{t('about.unmonitored')}</IconLine>
        <IconLine icon={LifebuoyIcon}>{t('about.safety')}</IconLine>
        <IconLine icon={LockSimpleIcon}>{t('about.storage')}</IconLine>
        <IconLine icon={ChatCircleIcon}>{t('about.memory')}</IconLine>
      </Column>
    </Sheet>
  );
}
