import { usePreventRemove } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { playHaptic } from '../../ui/haptics';
import { navigateBack } from '../../ui/navigate-back';
import { showToast } from '../../ui/toast';
import { useCrisisCheck } from '../crisis/use-crisis-check';
import { openBookAtRecord } from '../journal/journal-navigation';
import type { EditorSession } from './editor-session';
import type { EditorTools } from './use-editor-tools';

/** Closes the screen when the session ends, and checks the new sentences however the screen closes. */
export function useEditorExit(session: EditorSession, { drawing, voice, dictation, openSheet }: EditorTools): void {
  const { t } = useTranslation('journal-editor');
  const { checkText } = useCrisisCheck();
  const { outcome, draftStatus, taskCount, unstoredClip } = useStore(session.store);
  const isDrawing = drawing.initialStrokes !== null;
  const isCapturing = isDrawing || voice.isBusy || dictation.isListening || taskCount > 0;

  // The system's back action first ends whatever it would otherwise lose.
  usePreventRemove(outcome === null && (isCapturing || unstoredClip !== null || draftStatus === 'failed'), () => {
    if (isDrawing) void drawing.closeCanvas();
    else if (voice.isRecording) voice.capture.stopRecording('user');
    else if (dictation.isListening) void dictation.stopDictation();
    else if (unstoredClip !== null) openSheet({ name: 'discardRecording' });
    else if (draftStatus === 'failed') openSheet({ name: 'discard' });
  });

  useEffect(() => {
    if (outcome !== null) navigateBack();
  }, [outcome]);

  function checkNewText(canAlert: boolean): boolean {
    const text = session.takeUncheckedText();
    return text !== '' && checkText({ text, source: 'journal', canAlert }) !== null;
  }

  function reportOutcome(): void {
    const state = session.store.getState();
    const { entryId, baseVersion } = state.draft;
    if (state.outcome === 'saved') {
      const action =
        baseVersion === null ? { label: t('outcomes.read'), onPress: () => openBookAtRecord(entryId) } : undefined;
      playHaptic('success');
      showToast({ message: t('outcomes.saved'), action });
    } else if (state.outcome === 'trashed') {
      showToast({ kind: 'info', message: t('outcomes.trashed') });
    } else if (state.outcome === null && state.draftStatus === 'stored') {
      showToast({ kind: 'info', message: t('outcomes.draftKept') });
    }
  }

  // Text that is unchecked on opening was left by a killed process. It can be old, so it alerts nobody.
  const handleOpen = useEffectEvent(() => checkNewText(false));
  const handleClose = useEffectEvent(() => {
    const isHelpShown = checkNewText(session.store.getState().outcome !== 'discarded');
    if (!isHelpShown) reportOutcome();
  });

  useEffect(() => {
    handleOpen();
    return () => handleClose();
  }, []);
}
