import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@wellness/domain';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { AppError } from '../../src/app-error.ts';
import { setAccountState } from '../../src/features/account/account-repository.ts';
import { PARENT_PAGE_MAIL_QUEUE } from '../../src/features/parents/parent-page-links.ts';
import { dumpDatabase } from '../support/dump-database.ts';
import { createFamilyFlow, getAccountState, listNoteTexts } from '../support/family-flow.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
afterAll(server.close);
const { createFamily, createRequest, getLinkPath, requestParentPagePath } = createFamilyFlow(server);
const { submitForm } = server.signedOutClient;
const getHtml = async (url) => (await server.app.inject(url)).body;

async function createFamilyWithPage(childOptions?, existingParent?) {
  const family = await createFamily(childOptions, existingParent);
  const path = await requestParentPagePath(family.parent.account.email);
  const childPath = `${path}/children/${family.child.userId}`;
  const id = randomUUID();
  const submitNote = (text, fields = {}) => submitForm(`${childPath}/note`, { id, text, language: 'en', ...fields });
  return { ...family, path, childPath, submitNote };
}

describe('the link to the parent page', () => {
  it('is mailed after an approval', async () => {
    const { parentEmail, submitAnswer } = await createRequest();
    await submitAnswer();
    await server.runDueJobs(PARENT_PAGE_MAIL_QUEUE);
    expect(await getHtml(getLinkPath(parentEmail))).toContain('Send to Meera');
  });

  it('expires after 7 days', async () => {
    const { path } = await createFamilyWithPage();
    server.clock.advanceTime(7 * DAY_MS);
    expect(await getHtml(path)).toContain('This link has expired');
  });

  it('is renewed from an expired link', async () => {
    const { parent, path } = await createFamilyWithPage();
    server.clock.advanceTime(7 * DAY_MS);
    await submitForm(`${path}/renewal`, {});
    await server.runDueJobs(PARENT_PAGE_MAIL_QUEUE);
    expect(await getHtml(getLinkPath(parent.account.email))).toContain('Send to Meera');
  });

  it('is revoked when the account of the parent is deleted', async () => {
    const { parent, path } = await createFamilyWithPage();
    await setAccountState(server.context, server.database, parent.userId, 'deleted');
    expect(await getHtml(path)).toContain('This link is switched off');
  });

  it('does not accept a consent token', async () => {
    expect(await getHtml(`/parent/${(await createRequest()).token}`)).toContain('We don’t recognise this link');
  });

  it('is requested with the same response for a known and an unknown address', async () => {
    const { parent } = await createFamily();
    const knownResponse = await submitForm('/parent', { email: parent.account.email, language: 'en' });
    const unknownResponse = await submitForm('/parent', { email: 'nobody@example.test', language: 'en' });
    expect(knownResponse.body).toBe(unknownResponse.body);
  });

  it('is not requested with an empty address', async () => {
    const response = await submitForm('/parent', { email: '', language: 'en' });
    expect(response.body).toContain('Please enter your email address.');
  });

  it('keeps the language menu when the address is refused', async () => {
    const response = await submitForm('/parent', { email: '', language: 'en' });
    expect(response.body).toContain('href="?language=ta"');
  });

  it('can be requested again with another address', async () => {
    const response = await submitForm('/parent', { email: 'mistyped@example.test', language: 'en' });
    expect(response.body).toContain('href="/parent?language=en"');
  });

  it('is not mailed to an account that is no parent', async () => {
    const { email } = (await server.createUser()).account;
    await submitForm('/parent', { email, language: 'en' });
    await server.runDueJobs(PARENT_PAGE_MAIL_QUEUE);
    expect(server.inbox.listMessages(email)).toEqual([]);
  });
});

describe('the parent page', () => {
  it('is in the language of the parent', async () => {
    const { path } = await createFamilyWithPage({}, await server.createUser({ role: 'parent', language: 'ta' }));
    expect(await getHtml(path)).toContain('<html lang="ta">');
  });

  it('keeps a selected language after a consent change', async () => {
    const { childPath } = await createFamilyWithPage();
    const { headers } = await submitForm(`${childPath}/consent?language=ta`, { change: 'withdraw' });
    expect(await getHtml(headers.location)).toContain('<html lang="ta">');
  });

  it('keeps a typed note when its language changes', async () => {
    const { submitNote } = await createFamilyWithPage();
    const { body } = await submitNote('Chai at five?', { selectedLanguage: 'ta' });
    expect(body).toContain('<html lang="ta">');
    expect(body).toContain('>Chai at five?</textarea>');
  });

  it('shows the length of a note that is too long', async () => {
    const { submitNote } = await createFamilyWithPage();
    expect((await submitNote('a'.repeat(529))).body).toContain('Too long: 529 / 500');
  });

  it('sends no note when its language changes', async () => {
    const { child, submitNote } = await createFamilyWithPage();
    await submitNote('Chai at five?', { selectedLanguage: 'ta' });
    expect(await listNoteTexts(child)).toEqual([]);
  });

  it('reopens in the selected language when no note is typed', async () => {
    const { child, path, submitNote } = await createFamilyWithPage();
    const { headers } = await submitNote('', { selectedLanguage: 'ta' });
    expect(headers.location).toBe(`${path}?childId=${child.userId}&language=ta`);
  });

  it('reports an error in the language of the form', async () => {
    const { childPath } = await createFamilyWithPage();
    expect((await submitForm(`${childPath}/note`, { language: 'ta' })).body).toContain('<html lang="ta">');
  });

  it('shows markup in names as text, as does its e-mail', async () => {
    const parent = await server.createUser({ role: 'parent', displayName: '<b>Amma' });
    const { path, childPath } = await createFamilyWithPage({ displayName: '<b>Ravi' }, parent);
    const { html: mailHtml } = server.inbox.listMessages(parent.account.email)[0];
    for (const html of [await getHtml(path), await getHtml(`${childPath}/consent`), mailHtml]) {
      expect(html).toContain('&lt;b&gt;');
      expect(html).not.toContain('<b>');
    }
  });

  it('withdraws no consent on a GET', async () => {
    const { child, childPath } = await createFamilyWithPage();
    await getHtml(`${childPath}/consent?change=withdraw`);
    expect(await getAccountState(child)).toBe('active');
  });

  it('withdraws consent on a form submission', async () => {
    const { child, childPath } = await createFamilyWithPage();
    await submitForm(`${childPath}/consent`, { change: 'withdraw' });
    expect(await getAccountState(child)).toBe('pending_consent');
  });

  it.each([
    ['consent', { change: 'withdraw' }],
    ['note', { id: randomUUID(), text: 'Hello', language: 'en' }],
  ])('refuses the %s form for the child of another parent', async (action, fields) => {
    const { path } = await createFamilyWithPage();
    const { child } = await createFamily();
    expect((await submitForm(`${path}/children/${child.userId}/${action}`, fields)).statusCode).toBe(404);
  });

  it('does not name the child of another parent', async () => {
    const { path } = await createFamilyWithPage();
    const { child } = await createFamily({ displayName: 'Kabir' });
    const html =
      (await getHtml(`${path}?childId=${child.userId}`)) + (await getHtml(`${path}/children/${child.userId}/consent`));
    expect(html).not.toContain('Kabir');
  });
});

describe('the page of a parent who has a PIN', () => {
  async function createFamilyWithPin() {
    const family = await createFamilyWithPage();
    await family.parent.request('PUT /v1/pin', { body: { pin: null, newPin: '482913' } });
    return family;
  }

  it.each([
    [{}, 'active'],
    [{ pin: '135790' }, 'active'],
    [{ pin: '482913' }, 'pending_consent'],
  ])('leaves the child, after a withdrawal with %o, in state %s', async (fields, expectedState) => {
    const { child, childPath } = await createFamilyWithPin();
    await submitForm(`${childPath}/consent`, { change: 'withdraw', ...fields });
    expect(await getAccountState(child)).toBe(expectedState);
  });

  it.each([
    [{}, []],
    [{ pin: '135790' }, []],
    [{ pin: '482913' }, ['Hello']],
  ])('delivers, for a note with %o, the notes %o', async (fields, expectedTexts) => {
    const { child, submitNote } = await createFamilyWithPin();
    await submitNote('Hello', fields);
    expect(await listNoteTexts(child)).toEqual(expectedTexts);
  });

  it('keeps the text of a note after a wrong PIN', async () => {
    const { submitNote } = await createFamilyWithPin();
    expect((await submitNote('Hello', { pin: '135790' })).body).toContain('>Hello</textarea>');
  });
});

describe('the note form', () => {
  it('creates one note from a double submission', async () => {
    const { child, submitNote } = await createFamilyWithPage();
    await Promise.all([submitNote('Chai\r\nat five?'), submitNote('Chai\r\nat five?')]);
    expect(await listNoteTexts(child)).toEqual(['Chai\nat five?']);
  });

  it('creates a second note when the same form is submitted with other text', async () => {
    const { child, submitNote } = await createFamilyWithPage();
    await submitNote('First');
    await submitNote('Second');
    expect(await listNoteTexts(child)).toEqual(['Second', 'First']);
  });

  it('appends a suggested opening to the typed text', async () => {
    const { submitNote } = await createFamilyWithPage();
    expect((await submitNote('Kanna,', { opening: 'missing' })).body).toContain('>Kanna, I miss you. </textarea>');
  });

  it('sends nothing when an opening is chosen', async () => {
    const { child, submitNote } = await createFamilyWithPage();
    await submitNote('Kanna,', { opening: 'missing' });
    expect(await listNoteTexts(child)).toEqual([]);
  });

  it.each([
    ['an expired link', () => server.clock.advanceTime(7 * DAY_MS)],
    ['withdrawn consent', ({ setConsent }) => setConsent(false)],
    [
      'a server fault',
      () =>
        vi
          .spyOn(server.context.notifier, 'notifyUser')
          .mockRejectedValueOnce(new AppError('service_unavailable', 'outage')),
    ],
  ])('keeps the text, escaped, after %s', async (_name, causeFailure) => {
    const family = await createFamilyWithPage();
    await causeFailure(family);
    expect((await family.submitNote('</textarea>Hi')).body).toContain('>&lt;/textarea&gt;Hi</textarea>');
  });

  it('leaves neither the token nor the note in the logs or the database', async () => {
    const { path, submitNote } = await createFamilyWithPage();
    await submitNote('marker-in-note');
    const storedText = server.logLines.join('') + (await dumpDatabase(server.config.databaseUrl));
    expect([path.slice(-40), 'marker-in-note'].filter((secret) => storedText.includes(secret))).toEqual([]);
  });
});
