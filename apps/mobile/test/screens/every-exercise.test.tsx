import { EXERCISES, HOUR_MS } from '@wellness/domain';
import { fireEvent, screen } from 'expo-router/testing-library';
import { mockAppState } from '../support/app-state';
import { renderApp } from '../support/render-app';

const MAX_ACTION_COUNT = 12;
const setAppState = mockAppState();

/** Answers a step that waits for the user, and lets a timed step run to its end. Nothing is skipped. */
async function completeCurrentStep(clock, player) {
  const textInput = screen.queryByDisplayValue('');
  if (textInput) await fireEvent.changeText(textInput, 'Chemistry notes');

  const nextButton = player === 'sound' ? null : screen.queryByLabelText(/^(Next|Finish)/);
  if (nextButton) return fireEvent.press(nextButton);
  clock.advanceTime(2 * HOUR_MS);
  await setAppState('active');
}

it.each(EXERCISES)('opens $id offline and records one session at its end', async ({ id, player }) => {
  const { ports, getAccountServices } = await renderApp(`/exercise/${id}`, {
    prepare: (app) => app.ports.networkMonitor.setOnline(false),
  });
  await fireEvent.press(screen.getByLabelText('Start'));
  for (let count = 0; count < MAX_ACTION_COUNT && !screen.queryByText('How do you feel now?'); count++) {
    await completeCurrentStep(ports.clock, player);
  }
  expect(getAccountServices().recordStore.listRecords('exercise_session')).toMatchObject([
    { data: { exerciseId: id } },
  ]);
});
