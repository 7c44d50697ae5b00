import { useMutation } from '@tanstack/react-query';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { CameraSlashIcon } from 'phosphor-react-native/src/icons/CameraSlash';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/services-context';
import { IconLine } from '../../ui/icon-line';
import { List, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { attachPhotos } from './attach-media';
import type { EditorSession } from './editor-session';

interface PhotoSourceSheetProps {
  session: EditorSession;
  freeSlotCount: number;
  onClose: () => void;
}

export function PhotoSourceSheet({ session, freeSlotCount, onClose }: PhotoSourceSheetProps) {
  const { t } = useTranslation(['journal-editor', 'common']);
  const { photoPicker, deviceSystem } = useServices();

  const {
    mutate: pickPhotos,
    data,
    isPending,
    isError,
  } = useMutation({
    mutationFn: (source: 'library' | 'camera') =>
      source === 'camera' ? photoPicker.takePhoto() : photoPicker.pickFromLibrary(freeSlotCount),
    // The sheet stays open until now, because iOS cannot present a picker while a modal is closing.
    onSuccess(uris) {
      if (uris === 'denied') return;
      onClose();
      void attachPhotos(session, photoPicker, uris);
    },
  });
  const isCameraDenied = data === 'denied';

  function openSettings(): void {
    onClose();
    void deviceSystem.openAppSettings();
  }

  return (
    <Sheet
      isVisible
      hasSystemView={isPending}
      onClose={onClose}
      title={t('photos.title')}
      message={t('photos.room', { count: freeSlotCount })}
    >
      <List>
        <ListRow
          icon={ImagesIcon}
          tint="breathing"
          title={t('photos.library')}
          disabled={isPending}
          onPress={() => pickPhotos('library')}
        />
        {!isCameraDenied && (
          <ListRow
            icon={CameraIcon}
            tint="study"
            title={t('photos.camera')}
            disabled={isPending}
            onPress={() => pickPhotos('camera')}
          />
        )}
      </List>
      {isCameraDenied && (
        <Notice
          isAnnounced
          icon={CameraSlashIcon}
          title={t('photos.cameraDenied.title')}
          message={t('photos.cameraDenied.message')}
          action={{ label: t('common:actions.openSettings'), onPress: openSettings }}
        />
      )}
      {isError && <Notice kind="error" message={t('photos.pickFailed')} />}
      <IconLine icon={LockSimpleIcon}>{t(isCameraDenied ? 'photos.cameraDenied.privacy' : 'photos.privacy')}</IconLine>
    </Sheet>
  );
}
