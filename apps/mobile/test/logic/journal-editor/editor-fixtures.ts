import { randomBytes, randomUUID } from 'node:crypto';
import { createRichText } from '@wellness/domain';
import { createValueStore } from '../../../src/data/values/value-store';
import { attachPhotos } from '../../../src/features/journal-editor/attach-media';
import { createEditorSession } from '../../../src/features/journal-editor/editor-session';
import { openDraft } from '../../../src/features/journal-editor/open-draft';
import { createFakeAttachmentsPorts } from '../../fakes/attachments-fakes';
import { FakeDeviceClock } from '../../fakes/core-fakes';
import { ObservedStorage, openStore } from '../records/record-fixtures';

/** Returns the same phone in a new process: storage and files remain, and memory is lost. */
export function restartPhone(phone) {
  const { storage, clock, userId } = phone;
  return { ...phone, accountValues: createValueStore(storage), recordStore: openStore(storage, clock, userId) };
}

export function createPhone(overrides = {}) {
  return restartPhone({
    ...createFakeAttachmentsPorts(),
    userId: 'user-1',
    storage: new ObservedStorage(),
    clock: new FakeDeviceClock(),
    random: { generateId: randomUUID, generateBytes: randomBytes },
    ...overrides,
  });
}

export function openEditor(phone, request = {}) {
  const session = createEditorSession(phone, openDraft(phone, request));
  return {
    ...session,
    getState: session.store.getState,
    getEntry: () => session.store.getState().draft.entry,
    typeText: (text) => session.updateEntry({ body: createRichText(text) }),
    addPhotos: (...uris) => attachPhotos(session, phone.photoPicker, uris),
  };
}

export const listEntries = (phone) => phone.recordStore.listRecords('journal_entry');
