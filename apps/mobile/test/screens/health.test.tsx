import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { CRISIS_WINDOW_END_MS } from '../../src/features/crisis/crisis-outbox';
import { HEALTH_SYNC_MODE } from '../../src/features/health/health-settings';
import { createPortsWithPlan } from '../support/create-ports-with-plan';
import { renderApp } from '../support/render-app';

async function renderWithHealth(path, { hasPremium = true, mode = 'undecided', health = {}, crisisEndMs = 0 }) {
  const ports = createPortsWithPlan(hasPremium);
  Object.assign(ports.healthStore, health);
  const app = await renderApp(path, {
    ports,
    prepare({ getAccountServices }) {
      getAccountServices().accountValues.setValue(HEALTH_SYNC_MODE, mode);
      getAccountServices().accountValues.setValue(CRISIS_WINDOW_END_MS, crisisEndMs);
    },
  });
  return { ...app, getMode: () => app.getAccountServices().accountValues.getValue(HEALTH_SYNC_MODE) };
}

const pressControl = async (role, name) => fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

describe('health sync', () => {
  it('stays off when the user denies access', async () => {
    const app = await renderWithHealth('/you', { health: { readAccess: 'denied' } });
    await pressControl('switch', 'Health sync');
    await pressControl('button', 'Continue');
    await screen.findByText('Health access is off');
    expect(app.getMode()).toBe('undecided');
  });

  it('does not turn mindful minutes on together with reading', async () => {
    const app = await renderWithHealth('/you', {});
    await pressControl('switch', 'Health sync');
    await pressControl('button', 'Continue');
    await waitFor(() => expect(app.getMode()).toBe('read'));
  });

  it('can be turned off after Premium ends', async () => {
    const app = await renderWithHealth('/you', { hasPremium: false, mode: 'read_write' });
    await pressControl('switch', /Health sync/);
    await waitFor(() => expect(app.getMode()).toBe('off'));
  });

  it('has no row on Free in a crisis window', async () => {
    await renderWithHealth('/you', { hasPremium: false, crisisEndMs: Date.parse('2099-01-01') });
    await screen.findByText('Reminders');
    expect(screen.queryByText('Health sync')).toBeNull();
  });
});

describe('health tiles', () => {
  it('shows the other values when one type has no data', async () => {
    await renderWithHealth('/', { mode: 'read', health: { stepCount: 1204 } });
    expect(await screen.findByLabelText('Steps today: 1,204')).toBeOnTheScreen();
  });

  it('hides the values once access is revoked outside the app', async () => {
    const { ports, services } = await renderWithHealth('/', { mode: 'read', health: { stepCount: 1204 } });
    await screen.findByText('1,204');
    ports.healthStore.readAccess = 'denied';
    await act(() => services.queryClient.refetchQueries());
    await screen.findByText('Health access is off');
    expect(screen.queryByText('1,204')).toBeNull();
  });

  it('reads nothing on Free', async () => {
    const getReadAccess = jest.fn();
    await renderWithHealth('/', { hasPremium: false, mode: 'read', health: { getReadAccess } });
    await screen.findByText('How are you right now?');
    expect(getReadAccess).not.toHaveBeenCalled();
  });
});
