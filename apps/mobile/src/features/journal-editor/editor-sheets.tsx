import { countFreeAttachmentSlots } from '@wellness/domain';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../data/services-context';
import { useToday } from '../../data/use-current-time';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { DatePickerSheet } from '../../ui/date-picker-sheet';
import { AttachmentSheet } from './attachment-sheet';
import { DiscardRecordingSheet } from './discard-recording-sheet';
import type { EditorSession } from './editor-session';
import { MicrophoneProblemSheet } from './microphone-problem-sheet';
import { moveDraftToDate } from './open-draft';
import { PhotoSourceSheet } from './photo-source-sheet';
import type { EditorTools } from './use-editor-tools';

export function EditorSheets({ session, tools }: { session: EditorSession; tools: EditorTools }) {
  const { t } = useTranslation('journal-editor');
  const { clock } = useServices();
  const today = useToday();
  const draft = useStore(session.store, (state) => state.draft);
  const { attachments, font } = draft.entry;
  const { sheet, closeSheet, dictation } = tools;

  switch (sheet?.name) {
    case 'date':
      return (
        <DatePickerSheet
          isVisible
          onClose={closeSheet}
          title={t('date.title')}
          value={draft.localDate}
          today={today}
          maxDate={today}
          onChange={(localDate) => session.updateDraft(moveDraftToDate(draft, localDate, clock.getTimeZone()))}
        />
      );
    case 'photoSource': {
      const freeSlotCount = countFreeAttachmentSlots(attachments, 'photo');
      return <PhotoSourceSheet session={session} freeSlotCount={freeSlotCount} onClose={closeSheet} />;
    }
    case 'attachment': {
      const attachment = attachments.find(({ id }) => id === sheet.id);
      return attachment && <AttachmentSheet session={session} tools={tools} attachment={attachment} font={font} />;
    }
    case 'discard': {
      const subject = draft.baseVersion === null ? 'page' : 'changes';
      return (
        <ConfirmSheet
          isVisible
          onClose={closeSheet}
          title={t(`discard.${subject}.title`)}
          message={t(`discard.${subject}.message`)}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('discard.cancel')}
          confirmIcon={TrashIcon}
          isDestructive
          onConfirm={() => {
            closeSheet();
            session.discardDraft();
          }}
        />
      );
    }
    case 'discardRecording':
      return <DiscardRecordingSheet session={session} tools={tools} />;
    case 'microphoneDenied':
      return <MicrophoneProblemSheet problem="denied" onClose={closeSheet} />;
    case undefined:
      return <MicrophoneProblemSheet problem={dictation.problem} onClose={dictation.dismissProblem} />;
  }
}
