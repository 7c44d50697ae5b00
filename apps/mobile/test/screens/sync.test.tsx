import { createJournalEntry } from '@wellness/domain';
import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from '../support/render-app';

function setPushResult(api, result) {
  const page = { syncEpoch: 'epoch', records: [], removedRecords: [], cursor: {}, hasMore: false };
  api.setHandler('POST /v1/sync/pull', () => page);
  api.setHandler('POST /v1/sync/push', () => ({ syncEpoch: 'epoch', results: [result], cursorAdvances: [] }));
}

async function saveRejectedEntry({ ports, getAccountServices }) {
  const { recordStore, syncEngine } = getAccountServices();
  setPushResult(ports.api, { status: 'rejected', reason: 'invalid' });
  recordStore.saveRecord({ type: 'journal_entry', data: createJournalEntry('A rejected page') });
  await syncEngine.syncNow();
}

describe('the backup screen', () => {
  it('backs up a rejected entry on retry', async () => {
    const { ports } = await renderApp('/backup', { prepare: saveRejectedEntry });
    await screen.findByText('A rejected page');
    setPushResult(ports.api, { status: 'accepted' });
    await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
  });

  it('discards a malformed entry after confirmation', async () => {
    await renderApp('/backup', {
      async prepare(app) {
        await saveRejectedEntry(app);
        const { storage } = app.getAccountServices();
        const entryKey = storage.listKeys().find((key) => key.startsWith('journal_entry/'));
        storage.setString(entryKey, '{');
      },
    });
    await fireEvent.press(await screen.findByRole('button', { name: 'Remove what’s damaged' }));
    await fireEvent.press(screen.getByRole('button', { name: 'Remove it' }));
    expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
  });
});
