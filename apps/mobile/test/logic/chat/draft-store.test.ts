import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createValueStore } from '../../../src/data/values/value-store';
import { createDraftStore } from '../../../src/features/chat/draft-store';

function createPhone(text) {
  const values = new Map();
  const storage = {
    getString: (key) => values.get(key),
    setString: (key, value) => values.set(key, value),
    removeKey: (key) => values.delete(key),
  };
  const startApp = () => createDraftStore(createValueStore(storage), randomUUID);
  const { getState } = startApp();
  getState().setText(text);
  return {
    values,
    storage,
    getState,
    draft: getState().draft,
    getDraftAfterRestart: () => startApp().getState().draft,
  };
}

it('restores typed text after a restart', () => {
  expect(createPhone('Hello').getDraftAfterRestart().text).toBe('Hello');
});

it('restores an unconfirmed message with its id after a restart', () => {
  const phone = createPhone('Hello');
  phone.getState().startSending();
  expect(phone.getDraftAfterRestart()).toEqual(phone.draft);
});

it('stores nothing once the server confirms the message', () => {
  const phone = createPhone('Hello');
  phone.getState().startSending();
  phone.getState().confirmSending(phone.draft.id);
  expect(phone.values.size).toBe(0);
});

it('puts a refused message before the text typed since, under a new id', () => {
  const phone = createPhone('Hello');
  phone.getState().startSending();
  phone.getState().setText('Also');
  phone.getState().restoreDraft(phone.draft);
  expect(phone.getState().draft).toEqual({ text: 'Hello\nAlso', id: expect.not.stringContaining(phone.draft.id) });
});

it('keeps accepting text when the disk is full', () => {
  const phone = createPhone('Hello');
  phone.storage.setString = () => {
    throw new Error('Disk full');
  };
  phone.getState().appendText('again');
  expect(phone.getState().draft.text).toBe('Hello again');
});
