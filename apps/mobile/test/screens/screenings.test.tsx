import { createScreeningResult } from '@wellness/domain';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { LANGUAGE_SETTING } from '../../src/data/values/device-settings';
import { CRISIS_OUTBOX } from '../../src/features/crisis/crisis-outbox';
import { defineScreeningDraft } from '../../src/features/screenings/screening-draft';
import { mockTranslations } from '../support/mock-translations';
import { renderApp, type TestApp } from '../support/render-app';

mockTranslations('screenings', { instruments: { gad7: { items: { item1: 'घबराहट महसूस होना' } } } });

const pressButton = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const selectAnswer = (name: string) => fireEvent.press(screen.getByRole('radio', { name }));
const listReports = (app: TestApp) => app.getAccountServices().accountValues.getValue(CRISIS_OUTBOX).reports;

async function confirmAnswers(names: string[]) {
  for (const name of names) {
    await selectAnswer(name);
    await pressButton('Next');
  }
}

async function startScreening(tool: string) {
  const app = await renderApp(`/screenings/${tool}`);
  await pressButton('Start');
  return app;
}

function openPhq9Draft(item9Answer: number | null) {
  const answers = [0, 0, 0, 0, 0, 0, 0, 0, item9Answer];
  const draft = { resultId: 'result', startDate: '2027-01-08', itemIndex: 8, answers };
  return renderApp('/screenings/phq9', {
    prepare: ({ getAccountServices }) =>
      getAccountServices().accountValues.setValue(defineScreeningDraft('phq9'), draft),
  });
}

async function openPhq9Item9(storedAnswer: number | null = null) {
  const app = await openPhq9Draft(storedAnswer);
  await pressButton('Carry on');
  return app;
}

describe('questionnaire', () => {
  it('disables Next until the question is answered', async () => {
    await startScreening('gad7');
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('keeps the answers after a restart', async () => {
    const { ports, unmount } = await startScreening('gad7');
    await confirmAnswers(['Several days']);
    await unmount();

    await renderApp('/screenings/gad7', { ports, account: null });
    await pressButton('Carry on');
    await pressButton('Back');
    expect(screen.getByRole('radio', { name: 'Several days' })).toBeChecked();
  });

  it('shows the English wording with a marked reading aid in another language', async () => {
    await renderApp('/screenings/gad7', {
      prepare: ({ services }) => services.deviceValues.setValue(LANGUAGE_SETTING, 'hi'),
    });
    await pressButton('Start');
    expect(screen.getByText('Feeling nervous, anxious or on edge')).toBeOnTheScreen();
    expect(screen.getByText('Reading aid, not an official translation')).toBeOnTheScreen();
    expect(screen.getByText('घबराहट महसूस होना')).toBeOnTheScreen();
  });
});

describe('risk answers', () => {
  it('upgrades one C-SSRS event from low to high before the questionnaire is complete', async () => {
    const app = await startScreening('cssrs');
    await confirmAnswers(['Yes', 'Yes', 'Yes']);
    const reports = listReports(app);
    expect(reports).toMatchObject([
      { source: 'cssrs', severity: 'low' },
      { id: reports[0].id, severity: 'high' },
    ]);
  });

  it('does not cover the next C-SSRS question with the banner', async () => {
    await startScreening('cssrs');
    await confirmAnswers(['Yes']);
    expect(screen.queryByText('That sounds really heavy')).toBeNull();
  });

  it('shows the banner when the C-SSRS is abandoned after a yes on item 1', async () => {
    await startScreening('cssrs');
    await confirmAnswers(['Yes']);
    await pressButton('Close');
    expect(await screen.findByText('That sounds really heavy')).toBeOnTheScreen();
  });

  it('reports nothing for an answer that is corrected before it is confirmed', async () => {
    const app = await openPhq9Item9();
    await selectAnswer('Several days');
    await selectAnswer('Not at all');
    await pressButton('See my result');
    expect(listReports(app)).toEqual([]);
  });

  it('shows a helpline on the introduction while a draft holds a risk answer', async () => {
    await openPhq9Draft(1);
    expect(screen.getByText('You can talk to someone now')).toBeOnTheScreen();
  });

  it.each([
    [false, 'Close'],
    [true, 'See my result'],
  ])('reports a restored answer with canAlert=%s on %s', async (canAlert, buttonName) => {
    const app = await openPhq9Item9(1);
    await pressButton(buttonName);
    await waitFor(() => expect(listReports(app)).toMatchObject([{ severity: 'high', canAlert }]));
  });

  it('offers the C-SSRS after a risk answer on PHQ-9 item 9', async () => {
    await openPhq9Item9();
    await selectAnswer('Several days');
    await pressButton('See my result');
    await pressButton('Close');
    expect(await screen.findByRole('button', { name: 'Answer a few safety questions' })).toBeOnTheScreen();
  });

  it('opens help when the result cannot be saved', async () => {
    const app = await openPhq9Item9();
    jest.spyOn(app.getAccountServices().recordStore, 'saveRecord').mockImplementation(() => {
      throw new Error('Disk full');
    });
    await selectAnswer('Several days');
    await pressButton('See my result');
    await waitFor(() => expect(app.getPathname()).toBe('/help'));
  });
});

describe('results', () => {
  function saveResults({ getAccountServices }: TestApp) {
    getAccountServices().recordStore.saveRecords([
      {
        type: 'screening_result',
        id: 'first',
        localDate: '2026-12-25',
        data: createScreeningResult('who5', [2, 2, 2, 2, 2]),
      },
      { type: 'screening_result', id: 'second', data: createScreeningResult('who5', [4, 4, 4, 4, 4]) },
    ]);
  }

  it('states every charted score in the text alternative', async () => {
    await renderApp('/screenings/history', { prepare: saveResults });
    expect(
      screen.getByLabelText('WHO-5 scores, oldest first. 25 December: 40, Low. 8 January: 80, Fair to good.'),
    ).toBeOnTheScreen();
  });

  it('offers a history filter only for tools that have a result', async () => {
    await renderApp('/screenings/history', { prepare: saveResults });
    expect(screen.getByRole('radio')).toHaveAccessibleName('Well-being');
  });

  // React Native's Jest preset has a font scale of 2, so a result with a helpline has its call button in the footer.
  it('shows one call button while the footer is pinned', async () => {
    await renderApp('/screenings/results/first', { prepare: saveResults });
    expect(screen.getAllByText(/^Call /)).toHaveLength(1);
  });

  it('adds a call button to the helpline card when the footer is too tall to pin', async () => {
    await renderApp('/screenings/results/first', { prepare: saveResults });
    const footer = screen.getByRole('button', { name: /^Call / }).parent;
    await fireEvent(footer, 'layout', { nativeEvent: { layout: { height: 300 } } });
    expect(screen.getAllByText(/^Call /)).toHaveLength(2);
  });

  it('deletes only the open result', async () => {
    const app = await renderApp('/screenings/results/first', { prepare: saveResults });
    await pressButton('Delete this result');
    await pressButton('Delete result');
    await waitFor(() =>
      expect(app.getAccountServices().recordStore.listRecords('screening_result')).toMatchObject([{ id: 'second' }]),
    );
  });
});
