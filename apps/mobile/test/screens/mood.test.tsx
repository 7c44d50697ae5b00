import { createCheckIn, createJournalEntry, listLocalDates } from '@wellness/domain';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { isRecordKey, parseRecordKey } from '../../src/data/records/record-key';
import { createRecordStore } from '../../src/data/records/record-store';
import { openAccountStorage } from '../../src/data/session/account-storage';
import { saveCheckpoint } from '../../src/data/sync/sync-checkpoint';
import { createValueStore } from '../../src/data/values/value-store';
import { HEALTH_SYNC_MODE } from '../../src/features/health/health-settings';
import { createPortsWithPlan } from '../support/create-ports-with-plan';
import { createSession } from '../support/create-session';
import { renderApp } from '../support/render-app';

const HIGH_RISK_NOTE = 'I want to kill myself';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const typeNote = (note) => fireEvent.changeText(screen.getByLabelText('Note'), note);
const listCheckIns = (app, filter = {}) => app.getAccountServices().recordStore.listRecords('check_in', filter);

async function fillCheckIn(note) {
  const app = await renderApp('/check-in');
  await pressButton('Anxious');
  await typeNote(note);
  return app;
}

async function restartApp({ ports, unmount }) {
  await unmount();
  return renderApp('/check-in', { account: null, ports });
}

async function waitForCrisisReport({ ports }) {
  await waitFor(() => expect(ports.api.listRequests('POST /v1/crisis-events')).not.toEqual([]));
  return ports.api.listRequests('POST /v1/crisis-events')[0].body.reports[0];
}

describe('storage reads', () => {
  /** The history is written through another record store, so the app starts with no cached value. */
  async function renderHomeWithHistory() {
    const ports = createPortsWithPlan(true);
    const note = { id: 'note-1', authorName: 'Amma', text: 'Proud of you' };
    ports.api.setHandler('GET /v1/parent-notes', () => ({ isMuted: false, notes: [note] }));
    const userId = createSession().account.id;
    const storage = await openAccountStorage(ports, userId);
    const recordStore = createRecordStore({ ...ports, storage, userId });
    for (const date of ['2026-11-20', '2027-03-01']) {
      recordStore.saveRecord({ type: 'exam_date', localDate: date, data: { kind: 'exam', name: '', date } });
    }
    recordStore.saveRecords(
      listLocalDates({ from: '2026-10-11', to: '2027-01-08' }).flatMap((localDate) => [
        {
          type: 'check_in',
          localDate,
          createdAt: `${localDate}T01:00:00.000Z`,
          data: createCheckIn({ mood: 'calm', tags: [], note: '' }),
        },
        { type: 'journal_entry', localDate, data: createJournalEntry('A page') },
        { type: 'exercise_session', localDate, data: { exerciseId: 'box-breathing', seconds: 180 } },
        {
          type: 'screening_result',
          localDate,
          data: { tool: 'who5', answers: [3, 3, 3, 3, 3], score: 60, band: 'adequate' },
        },
        { type: 'saved_item', localDate, data: { kind: 'affirmation', itemId: localDate, text: 'I can rest.' } },
      ]),
    );
    saveCheckpoint(storage, { syncEpoch: 'epoch-1', cursor: {} });
    createValueStore(storage).setValue(HEALTH_SYNC_MODE, 'read');
    const getString = jest.spyOn(storage, 'getString');
    // Sync would read the unsynced history in order to upload it.
    const disableSync = ({ getAccountServices }) =>
      Object.assign(getAccountServices().syncEngine, { start: jest.fn(), syncNow: jest.fn() });
    await renderApp('/', { ports, prepare: disableSync });
    for (const sectionText of [/Today’s affirmation/, 'Calm', 'Proud of you', 'See all', 'Steps', 'Today’s prompt']) {
      await screen.findByText(sectionText);
    }
    return function listReadRecords() {
      const keys = getString.mock.calls.flat().filter(isRecordKey).map(parseRecordKey);
      return [...new Set(keys.map(({ type, localDate }) => `${type}/${localDate}`))].sort();
    };
  }

  it('reads only the check-ins of today and yesterday for Home', async () => {
    const listReadRecords = await renderHomeWithHistory();
    expect(listReadRecords()).toEqual(['check_in/2027-01-07', 'check_in/2027-01-08']);
  });

  it('reads no record of another date for a save', async () => {
    const listReadRecords = await renderHomeWithHistory();
    await pressButton(/Checked in/);
    await pressButton('Anxious');
    await pressButton('Save check-in');
    await screen.findByRole('button', { name: /Checked in.*Anxious/ });
    expect(listReadRecords()).toEqual(['check_in/2027-01-07', 'check_in/2027-01-08']);
  });
});

describe('mood carousel', () => {
  it.each([
    [-80, 'Sad'],
    [80, 'Tired'],
    [-10, 'Anxious'],
  ])('follows a swipe of %i points from Anxious with %s', async (translationX, expectedMood) => {
    await fillCheckIn('');
    await act(() => fireGestureHandler(getByGestureTestId('mood-swipe'), [{ translationX }]));
    expect(screen.getByRole('heading', { name: expectedMood })).toBeOnTheScreen();
  });
});

describe('check-in note', () => {
  it('stays in the form when storage is full', async () => {
    const app = await fillCheckIn('Physics');
    jest.spyOn(app.getAccountServices().storage, 'setString').mockImplementation(() => {
      throw new Error('No space left');
    });
    await typeNote('Physics mock');
    await pressButton('Save check-in');
    await screen.findByText(/That didn’t save/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Physics mock');
  });

  it('returns after a restart', async () => {
    await restartApp(await fillCheckIn('Physics mock'));
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Physics mock');
  });

  it('leaves no draft after saving', async () => {
    const app = await fillCheckIn('Physics mock');
    await pressButton('Save check-in');
    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(app.getAccountServices().accountValues.listKeys('draft/')).toEqual([]);
  });

  it('is not saved above 280 graphemes', async () => {
    const app = await fillCheckIn('a'.repeat(281));
    await pressButton('Save check-in');
    expect(listCheckIns(app)).toEqual([]);
  });

  it('opens help after saving a high risk', async () => {
    const app = await fillCheckIn(HIGH_RISK_NOTE);
    await pressButton('Save check-in');
    await waitFor(() => expect(app.getPathname()).toBe('/help'));
    expect(listCheckIns(app)).toHaveLength(1);
  });

  it('reports a high risk without an alert when it is abandoned', async () => {
    const app = await fillCheckIn(HIGH_RISK_NOTE);
    await pressButton('Back');
    await pressButton('Close');
    expect(await waitForCrisisReport(app)).toMatchObject({ source: 'mood_note', severity: 'high', canAlert: false });
  });

  it('reports a high risk without an alert when it is saved from a recovered draft', async () => {
    const app = await restartApp(await fillCheckIn(HIGH_RISK_NOTE));
    await pressButton('Save check-in');
    expect(await waitForCrisisReport(app)).toMatchObject({ severity: 'high', canAlert: false });
  });

  it('allows an alert for a high risk that is added to a recovered draft', async () => {
    const app = await restartApp(await fillCheckIn('Physics mock.'));
    await typeNote(`Physics mock. ${HIGH_RISK_NOTE}`);
    await pressButton('Save check-in');
    expect(await waitForCrisisReport(app)).toMatchObject({ severity: 'high', canAlert: true });
  });
});
