import type { Dictation } from '@wellness/mobile/src/ports/journal-editor-ports';
import { readPreviewSetting } from '../preview-controls';

/** A browser recognizes speech on a server, so the preview hears the dictationText setting instead. */
export const scriptedDictation: Dictation = {
  async runDictation(_language, listener, signal) {
    const text = readPreviewSetting<string | null>('dictationText', null);
    if (text === null) return 'unsupported';
    if (readPreviewSetting('isMicrophoneRefused', false)) return 'denied';
    listener.onStart();
    listener.onPartialText(text);
    await new Promise((resolve) => signal.addEventListener('abort', resolve));
    listener.onFinalText(text);
    return 'finished';
  },
};
