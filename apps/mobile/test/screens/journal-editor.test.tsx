import { getPlainText } from '@wellness/domain';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { defineDraftValue } from '../../src/features/journal-editor/entry-draft';
import { createNewDraft } from '../../src/features/journal-editor/open-draft';
import { mockAppState } from '../support/app-state';
import { renderApp } from '../support/render-app';

const CRISIS_TEXT = 'I want to kill myself';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const typeText = async (text) => fireEvent.changeText(await screen.findByLabelText('Your page'), text);

async function renderEditor(prepare = () => undefined) {
  const reports = [];
  const app = await renderApp('/backup', {
    prepare(testApp) {
      testApp.ports.api.setHandler('POST /v1/crisis-events', ({ body }) => void reports.push(...body.reports));
      prepare(testApp);
    },
  });
  await act(() => router.push('/write'));
  const listEntries = () => app.getAccountServices().recordStore.listRecords('journal_entry');
  return { ...app, reports, listTexts: () => listEntries().map(({ data }) => getPlainText(data.body)), listEntries };
}

describe('the crisis check', () => {
  it('does not run on autosave', async () => {
    const app = await renderEditor();
    await typeText(CRISIS_TEXT);
    await screen.findByText('Saved');
    expect([app.getPathname(), app.reports]).toEqual(['/write', []]);
  });

  it('opens help with the page already saved', async () => {
    const app = await renderEditor();
    await typeText(CRISIS_TEXT);
    await pressButton('Done');
    await waitFor(() => expect(app.getPathname()).toBe('/help'));
    expect(app.listTexts()).toEqual([CRISIS_TEXT]);
  });

  it('can alert when the editor is left with the back action', async () => {
    const app = await renderEditor();
    await typeText(CRISIS_TEXT);
    await act(() => router.back());
    await waitFor(() => expect(app.reports[0]).toMatchObject({ source: 'journal', canAlert: true }));
  });

  it('shows help for a recovered draft and alerts nobody', async () => {
    const app = await renderEditor(({ ports, getAccountServices }) => {
      const draft = createNewDraft({ ...ports, ...getAccountServices() }, {}, CRISIS_TEXT);
      getAccountServices().accountValues.setValue(defineDraftValue(draft.entryId), { ...draft, checkedText: '' });
    });
    await waitFor(() => expect([app.getPathname(), app.reports[0]?.canAlert]).toEqual(['/help', false]));
  });
});

describe('typed text', () => {
  it('returns after the back action', async () => {
    await renderEditor();
    await typeText('half a thought');
    await act(() => router.back());
    await act(() => router.push('/write'));
    expect(await screen.findByLabelText('Your page')).toHaveProp('value', 'half a thought');
  });

  it('returns after the system ends the web view', async () => {
    await renderEditor();
    await typeText('half a thought');
    await fireEvent(screen.getByLabelText('Your page'), 'terminate');
    expect(screen.getByLabelText('Your page')).toHaveProp('value', 'half a thought');
  });

  it('is saved from the native text input', async () => {
    const app = await renderEditor();
    await pressButton('Paper and page options');
    await fireEvent.press(screen.getByRole('switch', { name: /Simple text box/ }));
    await fireEvent.changeText(screen.getByPlaceholderText('Start anywhere. One line is plenty.'), 'namaste');
    await pressButton('Done');
    await waitFor(() => expect(app.listTexts()).toEqual(['namaste']));
  });
});

describe('capture', () => {
  let setAppState;
  beforeEach(() => {
    setAppState = mockAppState();
  });

  it('starts dictation after a permission prompt that took the app out of the foreground', async () => {
    const prompt = Promise.withResolvers();
    await renderEditor(({ ports }) => (ports.dictation.permissionPrompt = prompt.promise));
    await pressButton('Dictate');
    for (const state of ['background', 'active']) await setAppState(state);
    await act(prompt.resolve);
    expect(await screen.findByText('Listening')).toBeOnTheScreen();
  });

  it.each(['inactive', 'background'])('keeps a recording when the app becomes %s', async (state) => {
    await renderEditor();
    await pressButton('Record a voice clip');
    await screen.findByText('Recording');
    await setAppState(state);
    await setAppState('active');
    expect(await screen.findByRole('button', { name: 'Voice clip, 0:01' })).toBeOnTheScreen();
  });

  it('asks before the back action loses a recording that did not fit on the disk', async () => {
    await renderEditor(({ ports }) => (ports.privateFiles.isDiskFull = true));
    for (const name of ['Record a voice clip', 'Stop and keep']) await pressButton(name);
    await screen.findByText(/this recording isn’t saved yet/);
    await act(() => router.back());
    expect(await screen.findByText('Delete this recording?')).toBeOnTheScreen();
  });

  it('keeps an unfinished dictated phrase when Done is pressed', async () => {
    const app = await renderEditor(({ ports }) => (ports.dictation.partialText = 'and then'));
    await pressButton('Dictate');
    await pressButton('Done');
    await waitFor(() => expect(app.listTexts()).toEqual(['and then']));
  });

  it('keeps a recording when help is opened', async () => {
    await renderEditor();
    await pressButton('Record a voice clip');
    await screen.findByText('Recording');
    await pressButton('Get help now');
    await act(() => router.back());
    expect(await screen.findByRole('button', { name: 'Voice clip, 0:01' })).toBeOnTheScreen();
  });

  it('plays a clip on the second press after its first load failed', async () => {
    const { ports } = await renderEditor();
    jest.spyOn(ports.privateFiles, 'readFile').mockRejectedValueOnce(new Error('Read failed'));
    for (const name of ['Record a voice clip', 'Stop and keep', /^Voice clip,/, 'Play voice clip'])
      await pressButton(name);
    await screen.findByText('This didn’t load. Try again in a moment.');
    await pressButton('Play voice clip');
    expect(await screen.findByRole('button', { name: 'Pause voice clip' })).toBeOnTheScreen();
  });

  it('hides voice clips and dictation after the microphone is refused', async () => {
    await renderEditor(({ ports }) => (ports.voiceRecorder.permission = 'refused_at_prompt'));
    await pressButton('Record a voice clip');
    await pressButton('Keep typing');
    await waitFor(() =>
      expect(screen.queryAllByRole('button', { name: /Record a voice clip|Dictate/ })).toHaveLength(0),
    );
  });

  it('attaches the photo of a pick that Android interrupted', async () => {
    await renderEditor(({ ports }) => (ports.photoPicker.interruptedUris = ['a.jpg']));
    expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  });
});
