import { EMPTY_SAFETY_PLAN } from '@wellness/domain';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { defineValue } from '../../src/data/values/value-store';
import { useCrisisStore } from '../../src/features/crisis/crisis-store';
import { createFakePorts } from '../fakes/create-fake-ports';
import { renderApp } from '../support/render-app';

const CONTACT = { id: 'amma', name: 'Amma', phoneNumber: '+919876543210', language: 'en', autoNotify: true };
const COMPOSER_LABEL = 'Text Amma from my phone';

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

function storePersonalHelp({ getAccountServices }) {
  const { accountValues, recordStore } = getAccountServices();
  const supportPeople = [{ id: 'kabir', text: 'Kabir', phoneNumber: '9876540827' }];
  accountValues.setValue(defineValue('cache/contacts', null), { contacts: [CONTACT], areAlertsPaused: false });
  recordStore.saveRecord({ type: 'safety_plan', id: 'safety_plan', data: { ...EMPTY_SAFETY_PLAN, supportPeople } });
}

/** The phone's clock is in January, so these tests also cover a clock that differs from the server's. */
function renderScheduledAlert(serverTime, path = '/help') {
  const ports = createFakePorts();
  const alert = {
    id: 'alert',
    contactId: 'amma',
    contactName: 'Amma',
    status: 'scheduled',
    dueAt: '2027-06-01T10:00:00.000Z',
  };
  ports.api.setHandler('GET /v1/alerts', () => ({ alerts: [alert], serverTime }));
  return renderApp(path, { ports, prepare: storePersonalHelp });
}

function renderWithCorruptTheme() {
  const ports = createFakePorts();
  ports.storageProvider.openStorage('device').setString('theme', '{');
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  return renderApp('/help', { ports, account: null });
}

afterEach(() => jest.restoreAllMocks());

describe('crisis screen', () => {
  it('dials the hotline signed out and offline', async () => {
    const { ports } = await renderApp('/help', { account: null });
    await pressButton(/^Tele-MANAS · India/);
    expect(ports.dialer.dialedNumbers).toEqual(['14416']);
  });

  it('shows Indian hotlines on a signed-out phone in India that is set to US English', async () => {
    const ports = createFakePorts();
    ports.deviceSystem.getLocale = () => ({ languageCode: 'en', regionCode: 'US' });
    await renderApp('/help', { ports, account: null });
    expect(screen.getByText('Tele-MANAS · India')).toBeOnTheScreen();
  });

  it('is announced to screen readers', async () => {
    jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
    await renderApp('/help', { account: null });
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      expect.stringContaining('through this alone'),
      { queue: true },
    );
  });

  it('offers the next line after no answer', async () => {
    const { ports } = await renderApp('/help');
    await pressButton('No answer? Try another number');
    await pressButton(/^Child Helpline · India/);
    expect(ports.dialer.dialedNumbers).toEqual(['1098']);
  });

  it('offers the number to copy when the dialer cannot open', async () => {
    const { ports } = await renderApp('/help', { account: null });
    ports.dialer.result = 'unavailable';
    await pressButton('Call 112');
    await pressButton('Copy');
    expect(ports.clipboard.text).toBe('112');
  });

  it('keeps each number in the details on the line of its noun', async () => {
    await renderApp('/help/hotlines', { account: null });
    const options = { normalizer: (text) => text };
    expect(screen.getAllByText('Free\u00A0· 24\u00A0hours\u00A0· 20\u00A0languages', options)).toHaveLength(2);
  });

  it('lists a line with unconfirmed hours as possibly open', async () => {
    await renderApp('/help/hotlines', { account: null });
    expect(screen.getByText('May be open')).toBeOnTheScreen();
  });

  it('offers no composer 29 seconds past due', async () => {
    await renderScheduledAlert('2027-06-01T10:00:29.000Z');
    await screen.findByText('Sending to Amma');
    expect(screen.queryByRole('button', { name: COMPOSER_LABEL })).toBeNull();
  });

  it('offers the composer 30 seconds past due', async () => {
    await renderScheduledAlert('2027-06-01T10:00:30.000Z');
    expect(await screen.findByRole('button', { name: COMPOSER_LABEL })).toBeOnTheScreen();
  });

  it('offers the composer for an overdue alert in the alert history', async () => {
    await renderScheduledAlert('2027-06-01T10:00:30.000Z', '/alert-history');
    expect(await screen.findByRole('button', { name: COMPOSER_LABEL })).toBeOnTheScreen();
  });

  it('redirects a signed-out link to the safety plan to help', async () => {
    const app = await renderApp('/help/safety-plan', { account: null });
    await waitFor(() => expect(app.getPathname()).toBe('/help'));
  });
});

it('says that no helpline is open on a card that calls emergency services', async () => {
  await renderApp('/help/safety-plan', { account: { countryCode: 'HR' } });
  await screen.findByRole('button', { name: 'Call Emergency services 112' });
  expect(screen.getByText(/^No helpline on our list is open/)).toBeOnTheScreen();
});

describe('banner', () => {
  const bannerMatch = { primaryCategory: 'panic', categories: ['panic'], severity: 'low', isOwnRisk: true };

  async function renderBanner(path) {
    const { ports } = await renderApp(path);
    await act(() => useCrisisStore.setState({ bannerMatch }));
    return ports;
  }

  it('shows its message on the screen where it starts', async () => {
    await renderBanner('/contacts');
    expect(screen.getByText('That sounds frightening')).toBeOnTheScreen();
  });

  it('shows its message in chat at the default text size', async () => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, scale: 3, fontScale: 1 });
    await renderBanner('/chat');
    expect(screen.getByText('That sounds frightening')).toBeOnTheScreen();
  });

  it('is one row that dials in chat with large text', async () => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, scale: 3, fontScale: 2 });
    const { dialer } = await renderBanner('/chat');
    await pressButton(/^Call Tele-MANAS 14416/);
    expect(dialer.dialedNumbers).toEqual(['14416']);
    expect(screen.queryByText('That sounds frightening')).toBeNull();
  });
});

describe('contacts', () => {
  it('closes the form after removing a contact', async () => {
    const { ports } = await renderApp('/contacts', { prepare: storePersonalHelp });
    ports.api.setHandler('DELETE /v1/contacts/amma', () => ({ contacts: [], areAlertsPaused: false }));
    await pressButton('Edit Amma');
    await pressButton('Remove this person');
    await pressButton('Remove');
    await waitFor(() => expect(screen.queryByLabelText('Mobile number')).toBeNull());
  });
});

describe('after consent is revoked', () => {
  const options = { account: { state: 'pending_consent' }, prepare: storePersonalHelp };

  it('texts a stored contact through the composer', async () => {
    const { ports } = await renderApp('/help', options);
    await pressButton(/Notify my contacts/);
    await pressButton(COMPOSER_LABEL);
    expect(ports.smsComposer.messages).toEqual([
      { phoneNumber: '+919876543210', text: 'Teen Mental Wellness: Please check in on Meera.' },
    ]);
  });

  it('calls a person from the stored safety plan', async () => {
    const { ports } = await renderApp('/help', options);
    await pressButton(/My safety plan/);
    await pressButton('Call Kabir');
    expect(ports.dialer.dialedNumbers).toEqual(['9876540827']);
  });
});

describe('failures', () => {
  it('opens hotlines from "Get help now" after a crash', async () => {
    const { ports } = await renderWithCorruptTheme();
    await screen.findByText('That got stuck');
    await pressButton('Get help now');
    await pressButton('Call 112');
    expect(ports.dialer.dialedNumbers).toEqual(['112']);
  });

  it('leaves the crash screen when a retry succeeds', async () => {
    const { ports } = await renderWithCorruptTheme();
    ports.storageProvider.openStorage('device').removeKey('theme');
    await pressButton('Try again');
    await waitFor(() => expect(screen.queryByText('That got stuck')).toBeNull());
  });

  it('dials the hotline when the session cannot be read', async () => {
    const ports = createFakePorts();
    ports.secretStore.getSecret = () => Promise.reject(new Error('Keychain unavailable'));
    await renderApp('/storage-failure', { ports, account: null });
    await pressButton('Call Tele-MANAS 14416');
    expect(ports.dialer.dialedNumbers).toEqual(['14416']);
  });
});
