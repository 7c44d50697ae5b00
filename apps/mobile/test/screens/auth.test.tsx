import { DAY_MS } from '@wellness/domain';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createFakePorts } from '../fakes/create-fake-ports';
import { createErrorResponse } from '../fakes/fake-api';
import { saveCheckIn } from '../logic/records/record-fixtures';
import { createSession } from '../support/create-session';
import { renderApp } from '../support/render-app';

const NO_ACCOUNT = { status: 'no_account', signUpToken: 'sign-up-token' };

const pressControl = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const typeText = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

function renderSignedOutApp(path, createSignInResponse = () => NO_ACCOUNT) {
  const ports = createFakePorts();
  ports.api.setHandler('POST /v1/auth/code', () => ({ resendAfterSeconds: 30 }));
  ports.api.setHandler('POST /v1/auth/sign-in', createSignInResponse);
  return renderApp(path, { account: null, ports });
}

async function submitEmailAndCode() {
  await typeText('Your email', ' Meera@Example.test ');
  await pressControl('button', 'Send me a code');
  await typeText('6-digit code', '482 913');
}

async function submitProfile(birthYear) {
  await typeText('What should we call you?', 'Meera');
  await pressControl('button', 'Month');
  await pressControl('radio', 'January');
  await typeText('Year', birthYear);
  await pressControl('button', 'Continue');
}

async function submitDataConsent() {
  await pressControl('checkbox', /^I agree/);
  await pressControl('button', 'Agree and continue');
}

describe('code screen', () => {
  it.each([
    ['code_wrong', /doesn’t match/],
    ['code_expired', /has expired/],
    ['code_used', /already used/],
    ['code_attempts_exceeded', /too many tries/],
  ])('keeps the typed code beside the message for %s', async (errorCode, message) => {
    await renderSignedOutApp('/sign-in', () => createErrorResponse(errorCode));
    await submitEmailAndCode();
    await screen.findByText(message);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('482913');
  });

  it('retries a failed sign-up request without using the code again', async () => {
    const { ports } = await renderSignedOutApp('/sign-up');
    await submitProfile('2007');
    await submitDataConsent();
    await submitEmailAndCode();
    await screen.findByText(/couldn’t connect/);
    await pressControl('button', 'Continue');
    await waitFor(() => expect(ports.api.listRequests('POST /v1/auth/sign-up')).toHaveLength(2));
    expect(ports.api.listRequests('POST /v1/auth/sign-in')).toHaveLength(1);
  });

  it('removes the entered details from the phone after sign-in', async () => {
    const { ports } = await renderSignedOutApp('/sign-in', () => ({ status: 'signed_in', ...createSession() }));
    await submitEmailAndCode();
    await screen.findByText('Good morning, Meera');
    expect(await ports.secretStore.getSecret('authFlow')).toBeNull();
  });
});

describe('minimum age', () => {
  it('assumes 12 during the month of the 13th birthday', async () => {
    await renderSignedOutApp('/sign-up');
    await submitProfile('2014');
    expect(await screen.findByText('Someone will listen')).toBeOnTheScreen();
  });

  it('opens sign-up again on the same phone after a day', async () => {
    const { ports, unmount } = await renderSignedOutApp('/sign-up');
    await submitProfile('2016');
    await unmount();
    ports.clock.advanceTime(DAY_MS);
    await renderApp('/sign-up', { account: null, ports });
    expect(screen.getByText('First, a little about you')).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  it('requests the code from the region of the chosen country', async () => {
    const { ports } = await renderSignedOutApp('/sign-in');
    await pressControl('radio', 'UK');
    await submitEmailAndCode();
    await screen.findByText('No account here yet');
    expect(ports.api.listRequests('POST /v1/auth/code')[0].url).toBe('https://eu.api.test/v1/auth/code');
  });
});

describe('sign-out', () => {
  it('warns about a change that is only on this phone', async () => {
    await renderApp('/settings', { prepare: (app) => saveCheckIn(app.getAccountServices().recordStore) });
    await pressControl('button', 'Sign out');
    expect(screen.getByText(/^1 change is only on this phone/)).toBeOnTheScreen();
  });
});
