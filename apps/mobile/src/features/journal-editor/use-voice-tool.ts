import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../data/services-context';
import { showToast } from '../../ui/toast';
import { useMicrophoneDenial } from '../attachments/use-microphone-denial';
import { createVoiceCapture } from '../attachments/voice-capture';
import { attachVoiceClip } from './attach-media';
import type { EditorSession } from './editor-session';
import { useStopWhenHidden } from './use-stop-when-hidden';

interface VoiceToolListener {
  onDenied: () => void;
  /** Read on mount only. */
  onStop: () => void;
}

export function useVoiceTool(session: EditorSession, { onDenied, onStop }: VoiceToolListener) {
  const { t } = useTranslation('journal-editor');
  const { voiceRecorder } = useServices();
  const microphoneDenial = useMicrophoneDenial();
  const [capture] = useState(() =>
    createVoiceCapture(voiceRecorder, (pendingClip, reason) => {
      onStop();
      void attachVoiceClip(session, pendingClip).then(() => {
        const isAttached = session.store.getState().draft.entry.attachments.some(({ kind }) => kind === 'voice');
        if (isAttached && reason !== 'user') showToast({ kind: 'info', message: t(`voice.stopped.${reason}`) });
      });
    }),
  );
  const phase = useStore(capture.store, (state) => state.phase);
  const isRecording = phase === 'recording' || phase === 'paused';
  useStopWhenHidden(isRecording, () => capture.stopRecording('interruption'));

  async function startRecording(): Promise<void> {
    const result = await capture.startRecording();
    if (result === 'failed') session.setProblem('recordingFailed');
    if (result === 'denied') {
      microphoneDenial.refresh();
      onDenied();
    }
  }

  return { capture, isRecording, isBusy: phase !== 'idle', startRecording };
}
