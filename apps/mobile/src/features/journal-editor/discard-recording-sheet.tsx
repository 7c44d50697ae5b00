import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import type { EditorSession } from './editor-session';
import type { EditorTools } from './use-editor-tools';

/** For the recording in progress, or else for the one that did not fit on the disk. */
export function DiscardRecordingSheet({ session, tools }: { session: EditorSession; tools: EditorTools }) {
  const { t } = useTranslation(['attachments', 'journal-editor']);
  const { voice, closeSheet } = tools;

  function discardRecording(): void {
    closeSheet();
    if (voice.isRecording) voice.capture.discardRecording();
    else session.setUnstoredClip(null);
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      onClose={closeSheet}
      title={t('recorder.discardTitle')}
      message={t(voice.isRecording ? 'recorder.discardMessage' : 'journal-editor:problems.clipDiskFull')}
      confirmLabel={t('recorder.discard')}
      cancelLabel={t('recorder.keep')}
      confirmIcon={TrashIcon}
      onConfirm={discardRecording}
    />
  );
}
