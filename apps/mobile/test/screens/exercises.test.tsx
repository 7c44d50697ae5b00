import { EXERCISES, getPlainText, HOUR_MS, MINUTE_MS } from '@wellness/domain';
import { impactAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { CRISIS_OUTBOX } from '../../src/features/crisis/crisis-outbox';
import { mockAppState } from '../support/app-state';
import { renderApp } from '../support/render-app';
import { renderExercise } from '../support/render-exercise';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn(async () => {}) }));

const setAppState = mockAppState();

async function pressButtons(...labels) {
  for (const label of labels) await fireEvent.press(screen.getByLabelText(label));
}

async function startExercise(exerciseId, options?) {
  const app = await renderExercise(exerciseId, options);
  await pressButtons('Start');
  return { ...app, exerciseId };
}

async function restartApp({ exerciseId, ports, unmount }) {
  await unmount();
  return renderExercise(exerciseId, { ports, account: null });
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

describe('every exercise', () => {
  const MAX_STEP_COUNT = 12;

  /** Answers a step that waits for the user, and lets a timed step run to its end. Nothing is skipped. */
  async function completeCurrentStep(app, player) {
    if (screen.queryByDisplayValue('')) await typeText('Chemistry notes');
    const nextButton = player === 'sound' ? null : screen.queryByLabelText(/^(Next|Finish)/);
    await (nextButton ? fireEvent.press(nextButton) : advanceTime(app, 2 * HOUR_MS));
  }

  it.each(EXERCISES)('opens $id offline and records one session at its end', async ({ id, player }) => {
    const app = await startExercise(id, { prepare: ({ ports }) => ports.networkMonitor.setOnline(false) });
    for (let count = 0; count < MAX_STEP_COUNT && !screen.queryByLabelText('Done'); count++) {
      await completeCurrentStep(app, player);
    }
    expect(listRecords(app, 'exercise_session')).toMatchObject([{ data: { exerciseId: id } }]);
  });
});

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
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith('Breathe out', {
      queue: true,
    });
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

  it('offers no fifth cycle of 4-7-8', async () => {
    await advanceTime(await startExercise('four-seven-eight'), 76_000);
    expect(screen.getByText('How do you feel now?')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Go again')).toBeNull();
  });

  it.each(['Done', 'Go again', 'Close'])('saves the mood chosen at the end as a check-in on %s', async (label) => {
    const app = await startExercise('humming-breath');
    await advanceTime(app, MINUTE_MS);
    await pressButtons('Calm', label);
    expect(listRecords(app, 'check_in')).toMatchObject([{ data: { moodEntry: { mood: 'calm' } } }]);
  });
});

describe('an urge exercise', () => {
  it('ends with a helpline even when the last rating is skipped', async () => {
    await startExercise('urge-five-minutes');
    await pressButtons('Next', 'Next', 'Skip ahead', 'Next', 'Skip ahead', 'Finish');
    expect(screen.getByLabelText('Call Tele-MANAS 14416')).toBeOnTheScreen();
  });

  it('keeps the time of its activity while the user is in another app', async () => {
    const app = await startExercise('urge-fifteen-minutes');
    await pressButtons('Next', 'Next', 'Next');
    await lockPhone(app, 2 * MINUTE_MS);
    expect(screen.getByText('3:00 left in this part')).toBeOnTheScreen();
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

    const restartedApp = await renderExercise('brain-dump', { ports: app.ports, account: null });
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
    await pressButtons(/^Physics, .*In 3 days/);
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
