import { DAY_MS } from '@wellness/domain';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { AppError } from '../../src/app-error.ts';
import { findAccountByEmail, setAccountState } from '../../src/features/account/account-repository.ts';
import { determineConsentState, revokeConsentOfDeletedParent } from '../../src/features/consent/consent-service.ts';
import { createFamilyFlow, getAccountState, listNoteTexts } from '../support/family-flow.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
afterAll(server.close);
const { context, database } = server;
const { createPendingChild, requestConsent, createRequest, createFamily } = createFamilyFlow(server);

function listDecisions(child) {
  return database.selectFrom('consentDecisions').selectAll().where('childId', '=', child.userId).execute();
}

async function requestFromExistingAccount(options) {
  const adult = await server.createUser(options);
  return { adult, ...(await requestConsent(await createPendingChild(), adult.account.email)) };
}

describe('a consent request', () => {
  it('refuses the address of the child with another case and a tag', async () => {
    const child = await createPendingChild({ email: 'meera@example.test' });
    await expect(requestConsent(child, ' Meera+mum@Example.test')).rejects.toMatchObject({
      code: 'parent_email_is_own',
    });
  });

  it('is mailed in the language of the parent', async () => {
    const { parentEmail } = await requestConsent(await createPendingChild(), undefined, 'ta');
    expect(server.inbox.listMessages(parentEmail)[0].html).toContain('<html lang="ta">');
  });

  it('is not recorded when the mail fails', async () => {
    const child = await createPendingChild();
    vi.spyOn(context.mailer, 'sendMail').mockRejectedValueOnce(new AppError('mail_unavailable', 'outage'));
    await expect(requestConsent(child)).rejects.toMatchObject({ code: 'mail_unavailable' });
    expect((await child.request('GET /v1/consent')).request).toBeNull();
  });

  it('is limited to 10 a day', async () => {
    const child = await createPendingChild();
    for (let index = 0; index < 10; index++) await requestConsent(child);
    await expect(requestConsent(child)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('keeps the earlier link valid after a resend', async () => {
    const { child, parentEmail, submitAnswer } = await createRequest();
    await requestConsent(child, parentEmail);
    await submitAnswer();
    expect(await getAccountState(child)).toBe('active');
  });

  it('invalidates the earlier link after readdressing, also back to the first address', async () => {
    const { child, parentEmail, submitAnswer } = await createRequest();
    await requestConsent(child);
    await requestConsent(child, parentEmail);
    await expect(submitAnswer()).rejects.toMatchObject({ code: 'link_revoked' });
  });

  it('shows as expired after 7 days', async () => {
    const { child } = await createRequest();
    server.clock.advanceTime(7 * DAY_MS);
    expect((await child.request('GET /v1/consent')).request.status).toBe('expired');
  });

  it('cannot restore a deleted child', async () => {
    const { child, submitAnswer } = await createRequest();
    await setAccountState(context, database, child.userId, 'deleted');
    await expect(submitAnswer()).rejects.toMatchObject({ code: 'link_revoked' });
  });
});

describe('an approval', () => {
  it('creates the parent account in the country of the child', async () => {
    const { parentEmail, submitAnswer } = await createRequest();
    await submitAnswer({ parentName: ' அம்மா ', language: 'ta' });
    expect(await findAccountByEmail(context, database, parentEmail)).toMatchObject({
      role: 'parent',
      displayName: 'அம்மா',
      language: 'ta',
      countryCode: 'IN',
    });
  });

  it('records its method and time', async () => {
    const { child, submitAnswer } = await createRequest();
    await submitAnswer();
    expect(await listDecisions(child)).toMatchObject([
      { decision: 'approved', method: 'email_link_in_app', decidedAt: server.clock.getCurrentTime() },
    ]);
  });

  it.each([
    [{ isAdultConfirmed: false }, 'adult_confirmation_required'],
    [{ parentName: '  ' }, 'parent_name_invalid'],
    [{ parentName: 'a'.repeat(41) }, 'parent_name_invalid'],
  ])('with %j is refused with %s', async (answer, code) => {
    await expect((await createRequest()).submitAnswer(answer)).rejects.toMatchObject({ code });
  });

  it('is recorded once when it is submitted concurrently', async () => {
    const { child, submitAnswer } = await createRequest();
    await Promise.all([submitAnswer(), submitAnswer(), submitAnswer()]);
    expect(await listDecisions(child)).toHaveLength(1);
  });

  it('of two siblings at once links both to one account', async () => {
    const first = await createRequest({ displayName: 'Aarav' });
    const second = await requestConsent(await createPendingChild(), first.parentEmail);
    await Promise.all([first.submitAnswer(), second.submitAnswer()]);
    const parent = await server.signIn(await findAccountByEmail(context, database, first.parentEmail));
    expect((await parent.request('GET /v1/children')).children).toMatchObject([{ name: 'Aarav' }, { name: 'Meera' }]);
  });

  it.each([
    ['supporter', 'parent'],
    ['youth', 'youth'],
  ])('by an adult with role %s leaves role %s', async (role, expectedRole) => {
    const { adult, submitAnswer } = await requestFromExistingAccount({ role, age: 45 });
    await submitAnswer();
    expect((await adult.request('GET /v1/account')).role).toBe(expectedRole);
  });

  it.each([
    [{ age: 17 }, 'parent_not_adult'],
    [{ role: 'parent', state: 'deleted' }, 'parent_account_deleted'],
  ])('from the address of the account %j is refused with %s', async (options, code) => {
    await expect((await requestFromExistingAccount(options)).submitAnswer()).rejects.toMatchObject({ code });
  });
});

describe('a decline', () => {
  const DECLINE = { decision: 'declined', isAdultConfirmed: false, parentName: '' };

  it('leaves the child pending', async () => {
    const { child, submitAnswer } = await createRequest();
    await submitAnswer(DECLINE);
    expect(await child.request('GET /v1/consent')).toMatchObject({
      accountState: 'pending_consent',
      request: { status: 'declined' },
    });
  });

  it('creates no parent account', async () => {
    const { parentEmail, submitAnswer } = await createRequest();
    await submitAnswer(DECLINE);
    expect(await findAccountByEmail(context, database, parentEmail)).toBeUndefined();
  });

  it('uses up the link', async () => {
    const { submitAnswer } = await createRequest();
    await submitAnswer(DECLINE);
    await expect(submitAnswer()).rejects.toMatchObject({ code: 'link_used' });
  });

  it('can be followed by a new request and an approval', async () => {
    const { child, parentEmail, submitAnswer } = await createRequest();
    await submitAnswer(DECLINE);
    await (await requestConsent(child, parentEmail)).submitAnswer();
    expect(await getAccountState(child)).toBe('active');
  });
});

describe('revoking consent', () => {
  it('returns the child to pending_consent', async () => {
    const { child, setConsent } = await createFamily();
    await setConsent(false);
    expect(await getAccountState(child)).toBe('pending_consent');
  });

  it('deletes no note', async () => {
    const { child, sendNote, setConsent } = await createFamily();
    await sendNote('Hello');
    await setConsent(false);
    await setConsent(true);
    expect(await listNoteTexts(child)).toEqual(['Hello']);
  });

  it('leaves a deleted child deleted', async () => {
    const { child, setConsent } = await createFamily({ state: 'deleted' });
    await setConsent(false);
    expect(await getAccountState(child)).toBe('deleted');
  });

  it('applies when a deleted child is restored', async () => {
    const { child, setConsent } = await createFamily({ state: 'deleted' });
    await setConsent(false);
    expect(await determineConsentState(context, database, child.account)).toBe('pending_consent');
  });

  it('cannot be undone after the child has asked another adult', async () => {
    const { child, setConsent } = await createFamily();
    await setConsent(false);
    await requestConsent(child);
    await expect(setConsent(true)).rejects.toMatchObject({ code: 'child_not_found' });
  });

  it('happens for every child of a deleted parent', async () => {
    const { parent, child } = await createFamily();
    const { child: sibling } = await createFamily({}, parent);
    await database
      .transaction()
      .execute((transaction) => revokeConsentOfDeletedParent(context, transaction, parent.userId));
    expect([await getAccountState(child), await getAccountState(sibling)]).toEqual([
      'pending_consent',
      'pending_consent',
    ]);
  });
});

describe('purgeAt', () => {
  it('is 30 days after sign-up for an account that was never approved', async () => {
    server.clock.setTime('2027-09-01T00:00:00.000Z');
    const child = await createPendingChild();
    expect((await child.request('GET /v1/consent')).purgeAt).toBe('2027-10-01T00:00:00.000Z');
  });

  it('is null after consent was revoked', async () => {
    const { child, setConsent } = await createFamily();
    await setConsent(false);
    expect((await child.request('GET /v1/consent')).purgeAt).toBeNull();
  });
});
