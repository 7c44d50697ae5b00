import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { MemoryDocument } from '../fakes/data-import-fakes';
import { renderApp } from '../support/render-app';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function createExport() {
  const app = await renderApp('/export');
  app.ports.api.setHandler('POST /v1/exports', () => ({ exportToken: 'token' }));
  app.ports.api.setHandler('POST /v1/exports/pages', () => ({ items: [], nextCursor: null }));
  await pressButton('Make my copy');
  await screen.findByText('Your copy is ready');
  return { ...app, directory: app.ports.createExportDirectory() };
}

describe('the export screen', () => {
  it('shares the file only when the user asks', async () => {
    const { directory } = await createExport();
    expect(directory.sharedFileNames).toEqual([]);
    await pressButton('Save or share');
    await waitFor(() => expect(directory.sharedFileNames).toEqual([expect.stringMatching(/\.zip$/)]));
  });

  it('deletes the file when it closes', async () => {
    const { directory, unmount } = await createExport();
    expect(directory.chunksByFileName.size).toBe(1);
    await unmount();
    expect(directory.chunksByFileName.size).toBe(0);
  });
});

describe('the import screen', () => {
  it('undoes an import', async () => {
    const { ports, getAccountServices } = await renderApp('/import');
    ports.documentPicker.document = new MemoryDocument('full_date,mood\n2026-11-03,good');
    await pressButton('Choose a file');
    await pressButton('Add 1 entry');
    await pressButton('Undo last import');
    await pressButton('Remove them');
    await screen.findByText('Bring your old pages');
    expect(getAccountServices().recordStore.listKeys(['check_in'])).toEqual([]);
  });
});
