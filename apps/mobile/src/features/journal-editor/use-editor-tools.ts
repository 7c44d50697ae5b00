import { countFreeAttachmentSlots } from '@wellness/domain';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useServices } from '../../data/services-context';
import type { EditorCommand, RichTextHandle } from '../../ports/journal-editor-ports';
import { useIsScreenVisible } from '../../ui/screen-visibility';
import { attachPhotos, retryUnstoredClip } from './attach-media';
import type { EditorSession } from './editor-session';
import { useDictation } from './use-dictation';
import { useDrawingTool } from './use-drawing-tool';
import { useVoiceTool } from './use-voice-tool';

type EditorSheet =
  | { name: 'date' | 'photoSource' | 'microphoneDenied' | 'discard' | 'discardRecording' }
  | { name: 'attachment'; id: string };

export type EditorTools = ReturnType<typeof useEditorTools>;

/** The state and actions behind the toolbar. initialTool is the route's tool parameter. */
export function useEditorTools(
  session: EditorSession,
  textRef: RefObject<RichTextHandle | null>,
  initialTool?: string,
) {
  const { photoPicker } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [sheet, setSheet] = useState<EditorSheet | null>(null);
  const drawing = useDrawingTool(session, initialTool === 'drawing');
  const voice = useVoiceTool(session, {
    onDenied: () => setSheet({ name: 'microphoneDenied' }),
    onStop: () => setSheet(null),
  });
  const dictation = useDictation({ onText: (text) => textRef.current?.insertText(text) });

  const hideKeyboard = () => textRef.current?.blur();
  const listAttachments = () => session.store.getState().draft.entry.attachments;
  const hasUnstoredClip = () => session.store.getState().unstoredClip !== null;

  function openSheet(nextSheet: EditorSheet): void {
    hideKeyboard();
    setSheet(nextSheet);
  }

  const resumeCapture = useEffectEvent(async () => {
    if (initialTool === 'voice') return voice.startRecording();
    const { draft, draftStatus } = session.store.getState();
    // The pick does not say which page it was for, so it never lands on a saved or shared page that was only opened.
    if (draftStatus === 'unchanged' && (draft.baseVersion !== null || draft.bookId !== null)) return;
    const uris = await photoPicker.recoverInterruptedPick().catch(() => []);
    if (uris.length > 0) await attachPhotos(session, photoPicker, uris);
  });

  useEffect(() => {
    void resumeCapture();
  }, []);

  // Keyboard.dismiss does not reach a web view, so its keyboard would cover the crisis screen.
  useEffect(() => {
    if (!isScreenVisible) textRef.current?.blur();
  }, [isScreenVisible, textRef]);

  return {
    sheet,
    openSheet,
    closeSheet: () => setSheet(null),
    isKeyboardVisible,
    hideKeyboard,
    drawing,
    voice,
    dictation,
    runCommand: (command: EditorCommand) => textRef.current?.runCommand(command),

    // The canvas replaces the text area, which must first hand over its last edit.
    startDrawing: async () => {
      setSheet(null);
      hideKeyboard();
      await textRef.current?.waitForChanges();
      await drawing.openCanvas();
    },

    startPhotoPick: () => {
      if (countFreeAttachmentSlots(listAttachments(), 'photo') > 0) openSheet({ name: 'photoSource' });
      else session.setProblem('photoLimit');
    },

    startVoiceClip: () => {
      hideKeyboard();
      const clip = listAttachments().find(({ kind }) => kind === 'voice');
      if (clip) setSheet({ name: 'attachment', id: clip.id });
      else if (hasUnstoredClip()) setSheet({ name: 'discardRecording' });
      else void voice.startRecording();
    },

    startDictation: () => {
      hideKeyboard();
      dictation.startDictation();
    },

    finishEditing: async () => {
      voice.capture.stopRecording('user');
      await dictation.stopDictation();
      await textRef.current?.waitForChanges();
      hideKeyboard();
      await retryUnstoredClip(session);
      await session.saveEntry();
      if (hasUnstoredClip()) setSheet({ name: 'discardRecording' });
    },
  };
}
