import { getPlainText, MINUTE_MS } from '@wellness/domain';
import { impactAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { CRISIS_OUTBOX } from '../../src/features/crisis/crisis-outbox';
import { mockAppState } from '../support/app-state';
import { renderApp } from '../support/render-app';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn(async () => {}) }));

const setAppState = mockAppState();

async function pressButtons(...labels) {
  for (const label of labels) await fireEvent.press(screen.getByLabelText(label));
}

async function startExercise(exerciseId) {
  const app = await renderApp(`/exercise/${exerciseId}`);
  await pressButtons('Start');
  return app;
}

async function restartApp({ ports, getPathname, unmount }) {
  const path = getPathname();
  await unmount();
  return renderApp(path, { ports, account: null });
}

async function advanceTime({ ports }, durationMs) {
  ports.clock.advanceTime(durationMs);
  await setAppState('active');
}

async function lockPhone(app, durationMs) {
  await setAppState('background');
  await advanceTime(app, durationMs);
}

const typeText = (text) => fireEvent.changeText(screen.getByDisplayValue(''), text);
const listRecords = (app, type) => app.getAccountServices().recordStore.listRecords(type);
const listCrisisReports = (app) => app.getAccountServices().accountValues.getValue(CRISIS_OUTBOX).reports;

function listNotificationDelayMinutes({ ports: { localNotifications, clock } }) {
  return [...localNotifications.scheduledById.values()].map(
    ({ trigger }) => (trigger.time - clock.currentTime) / MINUTE_MS,
  );
}

describe('breathing', () => {
  it('pauses visibly when the phone locks', async () => {
    await lockPhone(await startExercise('box-breathing'), 10 * MINUTE_MS);
    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(screen.getByText('Round 1 of 11 · 2:56 left')).toBeOnTheScreen();
  });

  it('keeps the screen on only while it runs', async () => {
    const { screenWakeLock } = (await startExercise('box-breathing')).ports;
    expect(screenWakeLock.lockCount).toBe(1);
    await pressButtons('Pause');
    expect(screenWakeLock.lockCount).toBe(0);
  });

  it('speaks each phase', async () => {
    const app = await startExercise('box-breathing');
    await advanceTime(app, 4000);
    await advanceTime(app, 4000);
    expect(app.ports.speechSynthesizer.spokenTexts).toEqual(['Breathe in', 'Hold', 'Breathe out']);
  });

  it('announces a phase to screen readers while muted', async () => {
    const app = await startExercise('box-breathing');
    await pressButtons('Turn voice off');
    await advanceTime(app, 8000);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Breathe out');
  });

  it.each([
    ['in', 16_000, ['light', 'light', 'light']],
    ['out', 8000, ['soft', 'soft']],
  ])('has its own vibration for breathing %s', async (_direction, elapsedMs, expectedStyles) => {
    const app = await startExercise('box-breathing');
    await advanceTime(app, 4000);
    impactAsync.mockClear();
    await advanceTime(app, elapsedMs - 4000);
    await waitFor(() => expect(impactAsync.mock.calls.flat()).toEqual(expectedStyles));
  });

  it('saves the mood chosen at the end as a check-in', async () => {
    const app = await startExercise('physiological-sigh');
    await advanceTime(app, MINUTE_MS);
    await pressButtons('Calm', 'Go again');
    expect(listRecords(app, 'check_in')).toMatchObject([{ data: { moodEntry: { mood: 'calm' } } }]);
  });
});

describe('the Pomodoro', () => {
  it('has 15 minutes left after the phone was locked for 10', async () => {
    await lockPhone(await startExercise('pomodoro'), 10 * MINUTE_MS);
    expect(screen.getByText('15:00')).toBeOnTheScreen();
  });

  it('continues after a restart', async () => {
    const app = await startExercise('pomodoro');
    app.ports.clock.advanceTime(10 * MINUTE_MS);
    await restartApp(app);
    expect(screen.getByText('15:00')).toBeOnTheScreen();
  });

  it('schedules a notification for the end of every round and break', async () => {
    const app = await startExercise('pomodoro');
    await waitFor(() => expect(listNotificationDelayMinutes(app)).toEqual([25, 30, 55, 60, 85, 90, 115]));
  });

  it('cancels its notifications while paused', async () => {
    const app = await startExercise('pomodoro');
    await waitFor(() => expect(listNotificationDelayMinutes(app)).toHaveLength(7));
    await pressButtons('Pause');
    await waitFor(() => expect(listNotificationDelayMinutes(app)).toEqual([]));
  });
});

describe('a worksheet', () => {
  it('keeps its text across a restart', async () => {
    const app = await startExercise('kind-words');
    await typeText('I froze in the viva');
    await restartApp(app);
    await pressButtons('Continue');
    expect(screen.getByDisplayValue('I froze in the viva')).toBeOnTheScreen();
  });

  it('saves sorted and unsorted lines to the journal', async () => {
    const app = await startExercise('brain-dump');
    await typeText('Lab record\nReply to Riya');
    await pressButtons('Next');
    await fireEvent.press(screen.getAllByLabelText('Today')[0]);
    await pressButtons('Next', 'Next', 'Finish');
    const [entry] = listRecords(app, 'journal_entry');
    expect(getPlainText(entry.data.body)).toBe('Brain dump\nIn my head\nReply to Riya\nToday\nLab record');
  });

  it('reports a crisis phrase once, when its field is left', async () => {
    const app = await startExercise('brain-dump');
    await typeText('I want to kill myself');
    await pressButtons('Next');
    await act(() => router.back());
    await pressButtons('Next');
    expect(listCrisisReports(app)).toMatchObject([{ source: 'exercise', severity: 'high', canAlert: true }]);
  });

  it('opens help when it is closed with a crisis phrase', async () => {
    const app = await startExercise('brain-dump');
    await typeText('I want to kill myself');
    await pressButtons('Close');
    await waitFor(() => expect(app.getPathname()).toBe('/help'));
  });

  it('sends no automatic alert for a recovered draft', async () => {
    const app = await startExercise('brain-dump');
    const { storage } = app.getAccountServices();
    await typeText('I want to kill myself');
    // A killed process writes nothing more, whereas unmounting runs the check.
    const writeSpy = jest.spyOn(storage, 'setString').mockImplementation(() => {});
    await app.unmount();
    writeSpy.mockRestore();

    const restartedApp = await renderApp('/exercises', { ports: app.ports, account: null });
    await act(() => router.push('/exercise/brain-dump'));
    await pressButtons('Continue');
    expect(listCrisisReports(restartedApp)).toMatchObject([{ severity: 'high', canAlert: false }]);
  });

  it('opens a parked worry at the sorting step once its time has come', async () => {
    const app = await startExercise('worry-window');
    await typeText('Monday’s test');
    await pressButtons('Next', /^Park them until/);
    await waitFor(() => expect(listNotificationDelayMinutes(app)).toEqual([499]));
    app.ports.clock.advanceTime(499 * MINUTE_MS);
    await restartApp(app);
    await pressButtons('Continue');
    expect(screen.getByText('Which can you do something about?')).toBeOnTheScreen();
  });
});

describe('grounding from the crisis screen', () => {
  async function completeGrounding(account) {
    const app = await renderApp('/help/grounding', { account });
    await pressButtons('Start', 'Next', 'Next', 'Next', 'Next', 'Finish');
    return app;
  }

  it('works signed out', async () => {
    await completeGrounding(null);
    expect(screen.getByText('You’re here, right now.')).toBeOnTheScreen();
  });

  it('says nothing aloud unless asked', async () => {
    expect((await completeGrounding(null)).ports.speechSynthesizer.spokenTexts).toEqual([]);
  });

  it.each([
    ['pending_consent', 0],
    ['active', 1],
  ])('with an account in the state %s records %d sessions', async (state, expectedCount) => {
    expect(listRecords(await completeGrounding({ state }), 'exercise_session')).toHaveLength(expectedCount);
  });
});

describe('an exam date', () => {
  const data = { kind: 'exam', name: 'Physics', date: '2027-01-11' };

  async function openExamDate() {
    const app = await renderApp('/exam-dates', {
      prepare: ({ getAccountServices }) => getAccountServices().recordStore.saveRecord({ type: 'exam_date', data }),
    });
    await pressButtons(/^Physics, In 3 days/);
    return app;
  }

  it('is replaced by an edit', async () => {
    const app = await openExamDate();
    await fireEvent.changeText(screen.getByDisplayValue('Physics'), ' Physics mock ');
    await pressButtons('Save');
    await waitFor(() => expect(listRecords(app, 'exam_date')).toMatchObject([{ data: { name: 'Physics mock' } }]));
  });

  it('returns when its deletion is undone', async () => {
    const app = await openExamDate();
    await pressButtons('Delete');
    await waitFor(() => expect(listRecords(app, 'exam_date')).toEqual([]));
    await fireEvent.press(await screen.findByText('Undo'));
    expect(listRecords(app, 'exam_date')).toMatchObject([{ data }]);
  });
});
