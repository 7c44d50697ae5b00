import { DAY_MS } from '@wellness/domain';
import { afterAll, describe, expect, it } from 'vitest';
import { dumpDatabase } from '../support/dump-database.ts';
import { APPROVAL_FORM, createFamilyFlow, getAccountState } from '../support/family-flow.ts';
import { createTestServer } from '../support/test-server.ts';

const MARKUP = '"><b>Ravi</b>';
const ESCAPED_MARKUP = '&quot;&gt;&lt;b&gt;Ravi&lt;/b&gt;';

const server = await createTestServer();
afterAll(server.close);
const { createPendingChild, requestConsent, createRequest } = createFamilyFlow(server);
const { submitForm } = server.signedOutClient;
const getPage = (url) => server.app.inject(url);

describe('the consent page', () => {
  it('changes no row on a GET, whatever its query holds', async () => {
    const { path, token } = await createRequest();
    const rowsBefore = await dumpDatabase(server.config.databaseUrl);
    await getPage(`${path}?${new URLSearchParams(APPROVAL_FORM)}`);
    await getPage(`/v1/consent-links/${token}`);
    expect(await dumpDatabase(server.config.databaseUrl)).toBe(rowsBefore);
  });

  it('activates the child on a form submission', async () => {
    const { child, path } = await createRequest();
    await submitForm(path, APPROVAL_FORM);
    expect(await getAccountState(child)).toBe('active');
  });

  it('confirms a repeated submission', async () => {
    const { path } = await createRequest();
    await submitForm(path, APPROVAL_FORM);
    expect((await submitForm(path, APPROVAL_FORM)).body).toContain('Meera can start now');
  });

  it.each([
    ['', 'ta'],
    ['?language=hi', 'hi'],
  ])('of a Tamil request with the query "%s" has language %s', async (query, expectedLanguage) => {
    const { path } = await requestConsent(await createPendingChild(), undefined, 'ta');
    expect((await getPage(path + query)).body).toContain(`<html lang="${expectedLanguage}">`);
  });

  it('keeps the typed name, as text, when the confirmation is missing', async () => {
    const { path } = await createRequest();
    const response = await submitForm(path, { decision: 'approved', language: 'en', parentName: MARKUP });
    expect(response).toMatchObject({ statusCode: 400, body: expect.stringContaining(`value="${ESCAPED_MARKUP}"`) });
  });

  it('marks both fields when the name and the confirmation are missing', async () => {
    const { path } = await createRequest();
    const { body } = await submitForm(path, { decision: 'approved', language: 'en', parentName: '' });
    expect(body.match(/aria-invalid="true"/g)).toHaveLength(2);
  });

  it('offers a new parent page link after an approval', async () => {
    const { path } = await createRequest();
    expect((await submitForm(path, APPROVAL_FORM)).body).toContain('href="/parent?language=en"');
  });

  it('shows markup in the name of the child as text, as does the e-mail', async () => {
    const { path, parentEmail } = await createRequest({ displayName: MARKUP });
    for (const html of [(await getPage(path)).body, server.inbox.listMessages(parentEmail)[0].html]) {
      expect(html).toContain(ESCAPED_MARKUP);
      expect(html).not.toContain('<b>');
    }
  });

  it('is neither cached nor sent as a referrer', async () => {
    const { headers } = await getPage((await createRequest()).path);
    expect(headers).toMatchObject({ 'referrer-policy': 'no-referrer', 'cache-control': 'no-store' });
  });

  it('leaves neither the token nor the address in the logs or the database', async () => {
    const { path, token, parentEmail } = await createRequest();
    await getPage(path);
    await getPage(`${path}/unknown`);
    await submitForm(path, {});
    await submitForm(path, APPROVAL_FORM);
    const storedText = server.logLines.join('') + (await dumpDatabase(server.config.databaseUrl));
    expect([token.slice(3), parentEmail].filter((secret) => storedText.includes(secret))).toEqual([]);
  });
});

describe('an unusable consent link', () => {
  it.each([
    ['expired', () => server.clock.advanceTime(7 * DAY_MS), 'This link has expired'],
    ['used', ({ submitAnswer }) => submitAnswer(), 'This request is already answered'],
    ['revoked', ({ child }) => requestConsent(child), 'This request is no longer open'],
  ])('says that it is %s', async (_name, invalidateLink, expectedTitle) => {
    const request = await createRequest();
    await invalidateLink(request);
    expect(await getPage(request.path)).toMatchObject({
      statusCode: 410,
      body: expect.stringContaining(expectedTitle),
    });
  });

  it.each([
    [`eu-${'a'.repeat(40)}`, 'This link is for another country'],
    [`in-${'a'.repeat(40)}`, 'We don’t recognise this link'],
    ['in-abc', 'We don’t recognise this link'],
  ])('with token %s says "%s"', async (token, expectedTitle) => {
    expect(await getPage(`/consent/${token}`)).toMatchObject({
      statusCode: 404,
      body: expect.stringContaining(expectedTitle),
    });
  });

  it('approves nothing after it has expired', async () => {
    const { child, path } = await createRequest();
    server.clock.advanceTime(7 * DAY_MS);
    await submitForm(path, APPROVAL_FORM);
    expect(await getAccountState(child)).toBe('pending_consent');
  });
});

describe('association files', () => {
  it('give iOS the three link prefixes', async () => {
    expect((await getPage('/.well-known/apple-app-site-association')).json().applinks.details).toEqual([
      {
        appIDs: ['ABCDE12345.test.example.app'],
        components: [{ '/': '/consent/*' }, { '/': '/invite/*' }, { '/': '/join/*' }],
      },
    ]);
  });

  it('give Android the package name', async () => {
    expect((await getPage('/.well-known/assetlinks.json')).json()).toMatchObject([
      { relation: ['delegate_permission/common.handle_all_urls'], target: { package_name: 'test.example.app' } },
    ]);
  });
});
