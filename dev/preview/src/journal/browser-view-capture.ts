import { Skia } from '@shopify/react-native-skia';
import type { ViewCapture } from '@wellness/mobile/src/ports/journal-ports';
import { createRenderer } from 'html-to-image';
import { recordPreviewEvent } from '../preview-controls';

/** Copying every computed property of every element would delay the curl by most of a second. */
const USED_PROPERTY_PATTERNS = [
  /^(display|position|top|right|bottom|left|z-index|box-sizing|(min-|max-)?(width|height)|overflow-[xy])$/,
  /^(flex-.+|align-(items|self|content)|justify-content|(row|column)-gap|(margin|padding)-(top|right|bottom|left))$/,
  /^(border-(top|right|bottom|left)-.+|background-(color|image|position|size|repeat)|box-shadow|scrollbar-width)$/,
  /^(color|font-(family|size|style|weight|variant)|line-height|text-(align|decoration-line)|white-space.*|overflow-wrap)$/,
  /^(opacity|transform|transform-origin|object-fit)$/,
];

export function createBrowserViewCapture(): ViewCapture {
  // One renderer keeps the embedded fonts between captures.
  const renderer = createRenderer();
  const includeStyleProperties = [...getComputedStyle(document.documentElement)].filter((name) =>
    USED_PROPERTY_PATTERNS.some((pattern) => pattern.test(name)),
  );
  return {
    async captureView(view) {
      try {
        const dataUrl = await renderer.toPng(view as unknown as HTMLElement, { includeStyleProperties });
        recordPreviewEvent('captureView');
        return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(dataUrl.slice(dataUrl.indexOf(',') + 1)));
      } catch {
        return null;
      }
    },
  };
}
