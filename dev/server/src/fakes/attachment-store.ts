import type { AttachmentStore } from '@wellness/server/src/ports/attachment-store.ts';
import type { FakeOptions } from './fake-options.ts';

export function createFakeAttachmentStore(_options: FakeOptions): AttachmentStore {
  return {};
}
