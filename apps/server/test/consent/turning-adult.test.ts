import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createFamilyFlow, getAccountState, listContactNames } from '../support/family-flow.ts';
import { createTestServer } from '../support/test-server.ts';

const BORN_IN_AUGUST_2009 = { birthYear: 2009, birthMonth: 8, timeZone: 'Asia/Kolkata' };

const server = await createTestServer();
afterAll(server.close);
beforeEach(() => server.clock.setTime('2027-08-31T23:59:00+05:30'));
const { createPendingChild, createFamily } = createFamilyFlow(server);

function runJobAfterBirthMonth() {
  server.clock.setTime('2027-09-01T00:05:00+05:30');
  return server.runCronJob('end-consent-of-adults');
}

async function createAdultWithParentContact() {
  const { child, offerContact } = await createFamily(BORN_IN_AUGUST_2009);
  await offerContact();
  await child.request('POST /v1/parent-link/contact');
  await runJobAfterBirthMonth();
  return child;
}

describe('turning 18', () => {
  it('does not happen during the birth month', async () => {
    const child = await createPendingChild(BORN_IN_AUGUST_2009);
    await server.runCronJob('end-consent-of-adults');
    expect(await getAccountState(child)).toBe('pending_consent');
  });

  it('activates a pending account', async () => {
    const child = await createPendingChild(BORN_IN_AUGUST_2009);
    await runJobAfterBirthMonth();
    expect(await getAccountState(child)).toBe('active');
  });

  it('ends the link to the parent', async () => {
    const { setConsent } = await createFamily(BORN_IN_AUGUST_2009);
    await runJobAfterBirthMonth();
    await expect(setConsent(false)).rejects.toMatchObject({ code: 'child_not_found' });
  });

  it('asks about a parent who is a contact', async () => {
    const adult = await createAdultWithParentContact();
    expect(await adult.request('GET /v1/parent-link')).toEqual({ parent: null, formerParentContactName: 'Amma' });
  });

  it.each([
    [true, ['Amma']],
    [false, []],
  ])('with shouldKeep=%s leaves the contacts %j', async (shouldKeep, expectedNames) => {
    const adult = await createAdultWithParentContact();
    await adult.request('POST /v1/parent-link/former-contact', { body: { shouldKeep } });
    expect(await listContactNames(adult)).toEqual(expectedNames);
  });

  it('does not ask again after the contact is kept', async () => {
    const adult = await createAdultWithParentContact();
    await adult.request('POST /v1/parent-link/former-contact', { body: { shouldKeep: true } });
    expect((await adult.request('GET /v1/parent-link')).formerParentContactName).toBeNull();
  });
});
