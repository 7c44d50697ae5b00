import type { CrisisPorts, LaunchResult } from '@wellness/mobile/src/ports/crisis-ports';
import { readPreviewSetting, recordPreviewEvent } from '../preview-controls';

/** The preview records each launch, so that trying a screen never contacts a real helpline. */
function recordLaunch(name: string, detail: unknown): Promise<LaunchResult> {
  recordPreviewEvent(name, detail);
  return Promise.resolve(readPreviewSetting<LaunchResult>('launchResult', 'opened'));
}

export function createPreviewCrisisPorts(): CrisisPorts {
  return {
    dialer: { dialNumber: (phoneNumber) => recordLaunch('dialNumber', phoneNumber) },
    smsComposer: { composeMessage: (phoneNumber, text) => recordLaunch('composeMessage', { phoneNumber, text }) },
    linkOpener: { openUrl: (url) => recordLaunch('openUrl', url) },
    clipboard: {
      copyText(text) {
        recordPreviewEvent('copyText', text);
        return navigator.clipboard.writeText(text).then(
          () => 'copied',
          () => 'unavailable',
        );
      },
    },
  };
}
