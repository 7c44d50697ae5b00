import type { SupportersPorts } from '@wellness/mobile/src/ports/supporters-ports';
import { readPreviewSetting, recordPreviewEvent } from '../preview-controls';

export function createPreviewSupportersPorts(): SupportersPorts {
  return {
    linkSharer: {
      shareText(text) {
        recordPreviewEvent('shareText', text);
        return Promise.resolve(readPreviewSetting<'opened' | 'unavailable'>('shareTextResult', 'unavailable'));
      },
    },
  };
}
