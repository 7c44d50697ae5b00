import { createCheckIn } from '@wellness/domain';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createFakePorts } from '../fakes/create-fake-ports';
import { createPortsWithPlan } from '../support/create-ports-with-plan';
import { renderApp } from '../support/render-app';

function saveCheckIns({ getAccountServices }) {
  const rows = [
    ['2026-11-01T03:00:00.000Z', 'sad'],
    ['2027-01-07T03:00:00.000Z', 'anxious'],
    ['2027-01-07T15:00:00.000Z', 'calm'],
  ];
  getAccountServices().recordStore.saveRecords(
    rows.map(([createdAt, mood]) => ({
      type: 'check_in',
      createdAt,
      localDate: createdAt.slice(0, 10),
      data: createCheckIn({ mood, tags: [], note: '' }),
    })),
  );
}

describe('mood trends', () => {
  it.each([
    ['7 days', 'Mood chart for the last 7 days. 7 January: Anxious. 7 January: Calm.'],
    ['90 days', 'Mood chart for the last 90 days. 1 November: Sad. 7 January: Calm.'],
  ])('describes the plotted check-ins of %s', async (name, expectedDescription) => {
    await renderApp('/trends', { ports: createPortsWithPlan(true), prepare: saveCheckIns });
    await fireEvent.press(await screen.findByRole('radio', { name }));
    expect(screen.getByLabelText(/^Mood chart/)).toHaveAccessibleName(expectedDescription);
  });

  it('opens the journal from the paywall', async () => {
    const app = await renderApp('/you', { ports: createPortsWithPlan(false) });
    await fireEvent.press(await screen.findByRole('button', { name: 'Trends' }));
    await fireEvent.press(await screen.findByRole('button', { name: 'Open my journal' }));
    await waitFor(() => expect(app.getPathname()).toBe('/journal'));
  });

  it('shows no paywall when the plan could not be loaded', async () => {
    const ports = createFakePorts();
    ports.api.setHandler('GET /v1/entitlements', () => Promise.reject(new TypeError('Network request failed')));
    await renderApp('/trends', { ports });
    await screen.findByText('You’re offline');
    expect(screen.queryByText('See Premium')).toBeNull();
  });
});
