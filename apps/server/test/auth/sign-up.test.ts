import { HOUR_MS, type SignUpProfile } from '@wellness/domain';
import { afterAll, describe, expect, it } from 'vitest';
import { createAuthFlow, generateEmail } from '../support/auth-flow.ts';
import { dumpDatabase } from '../support/dump-database.ts';
import { createTestServer } from '../support/test-server.ts';

const PROFILE: SignUpProfile = {
  displayName: 'Meera',
  role: 'youth',
  birthYear: 2007,
  birthMonth: 3,
  countryCode: 'CA',
  subdivisionCode: null,
  timeZone: 'America/Toronto',
  language: 'en',
};

const server = await createTestServer({ region: 'us', now: '2027-08-10T12:00:00.000Z' });
const { signInByEmail } = createAuthFlow(server);
afterAll(server.close);

function submitSignUp(signUpToken: string, profile: Partial<SignUpProfile> = {}, dataConsentVersion = 1) {
  const body = { signUpToken, profile: { ...PROFILE, ...profile }, dataConsentVersion, deviceName: 'Redmi 9' };
  return server.signedOutClient.request('POST /v1/auth/sign-up', { body });
}

async function getSignUpToken(email = generateEmail()) {
  return (await signInByEmail(email)).signUpToken;
}

async function signUp(profile: Partial<SignUpProfile> = {}) {
  return (await submitSignUp(await getSignUpToken(), profile)).account;
}

describe('signing up', () => {
  it('creates an account with the verified address and the profile', async () => {
    const { account } = await submitSignUp(await getSignUpToken('New@example.test'));
    expect(account).toMatchObject({ ...PROFILE, email: 'new@example.test', country: 'CA', region: 'us' });
  });

  it.each([
    [2014, 7, 'pending_consent'],
    [2009, 8, 'pending_consent'],
    [2009, 7, 'active'],
    [1980, 1, 'active'],
  ])('in August 2027, gives a birth in %i-%i the state %s', async (birthYear, birthMonth, state) => {
    expect(await signUp({ birthYear, birthMonth })).toMatchObject({ state });
  });

  it.each([
    ['a child during the month of the 13th birthday', { birthYear: 2014, birthMonth: 8 }, 'age_below_minimum'],
    ['a supporter under 18', { role: 'supporter', birthYear: 2011 }, 'age_below_minimum'],
    ['a country of another region', { countryCode: 'IN' }, 'region_mismatch'],
    ['the role parent', { role: 'parent' }, 'request_invalid'],
    ['a US user with no state', { countryCode: 'US' }, 'request_invalid'],
    ['a US state in another country', { subdivisionCode: 'US-NY' }, 'request_invalid'],
    ['a state chosen by the caller', { birthYear: 2011, state: 'active' }, 'request_invalid'],
  ])('refuses %s', async (_description, profile, code) => {
    await expect(signUp(profile)).rejects.toMatchObject({ code });
  });

  it('stores the state of a US user', async () => {
    expect(await signUp({ countryCode: 'US', subdivisionCode: 'US-NY' })).toMatchObject({ subdivisionCode: 'US-NY' });
  });

  it('requires consent to the current data notice', async () => {
    await expect(submitSignUp(await getSignUpToken(), {}, 0)).rejects.toThrow('dataConsentVersion');
  });

  it('creates one account when the request is repeated', async () => {
    const signUpToken = await getSignUpToken();
    const [first, second] = await Promise.all([submitSignUp(signUpToken), submitSignUp(signUpToken)]);
    expect(second.account).toEqual(first.account);
  });

  it('does not open an account that another token created', async () => {
    const email = generateEmail();
    const unusedToken = await getSignUpToken(email);
    await submitSignUp(await getSignUpToken(email));
    await expect(submitSignUp(unusedToken)).rejects.toMatchObject({ code: 'sign_up_token_invalid' });
  });

  it('refuses a token after an hour', async () => {
    const signUpToken = await getSignUpToken();
    server.clock.advanceTime(HOUR_MS);
    await expect(submitSignUp(signUpToken)).rejects.toMatchObject({ code: 'sign_up_token_invalid' });
  });

  it('leaves the address, name and device name out of the database and the logs', async () => {
    await submitSignUp(await getSignUpToken('zebramarker@example.test'), { displayName: 'Zebramarker' });
    const storedText = (await dumpDatabase(server.config.databaseUrl)) + server.logLines.join('');
    expect(storedText).toContain('America/Toronto');
    expect(storedText).not.toMatch(/zebramarker|Redmi 9/i);
  });
});
