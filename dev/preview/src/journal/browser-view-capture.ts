import { Skia } from '@shopify/react-native-skia';
import type { ViewCapture } from '@wellness/mobile/src/ports/journal-ports';
import { createRenderer } from 'html-to-image';
import { recordPreviewEvent } from '../preview-controls';

export function createBrowserViewCapture(): ViewCapture {
  // One renderer keeps the embedded fonts between captures.
  const renderer = createRenderer();
  return {
    async captureView(view) {
      try {
        const dataUrl = await renderer.toPng(view as unknown as HTMLElement);
        recordPreviewEvent('captureView');
        return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(dataUrl.slice(dataUrl.indexOf(',') + 1)));
      } catch {
        return null;
      }
    },
  };
}
