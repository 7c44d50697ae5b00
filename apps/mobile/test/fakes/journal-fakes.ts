import type { SkImage } from '@shopify/react-native-skia';
import type { JournalPorts, ViewCapture } from '../../src/ports/journal-ports';

class FakeViewCapture implements ViewCapture {
  image: SkImage | null = null;

  async captureView(): Promise<SkImage | null> {
    return this.image;
  }
}

export function createFakeJournalPorts() {
  return { viewCapture: new FakeViewCapture() } satisfies JournalPorts;
}
