import Joi from 'joi';
import { describe, expect, it } from 'vitest';
import { createApp } from '../../src/http/create-app.ts';
import { createLogger } from '../../src/logger.ts';
import { renderMail } from '../../src/mail/render-mail.ts';
import { registerAssetRoute } from '../../src/pages/asset-route.ts';
import { createMessagePage, registerPageRoute } from '../../src/pages/page-routes.ts';
import { createTranslator } from '../../src/translator.ts';
import { createTestClient } from '../support/test-client.ts';

const translator = createTranslator();
const app = await createApp(createLogger('silent'), []);
const { submitForm } = createTestClient(app);
registerAssetRoute(app);
registerPageRoute(app, { translator }, 'POST /greeting', {
  access: 'public',
  body: Joi.object({ name: Joi.string() }),
  handler: ({ body }) => createMessagePage({ language: 'en', title: body.name, body: body.name }),
});
registerPageRoute(app, { translator }, 'POST /moved', { access: 'public', handler: () => ({ redirectPath: '/done' }) });

describe('pages', () => {
  it('show submitted markup as text', async () => {
    const { body } = await submitForm('/greeting', { name: '<b>Ravi' });
    expect(body.match(/(<b>|&lt;b&gt;)Ravi/g)).toEqual(['&lt;b&gt;Ravi', '&lt;b&gt;Ravi', '&lt;b&gt;Ravi']);
  });

  it('answer an invalid form with a page in the language of the browser', async () => {
    const response = await app.inject({
      method: 'POST',
      url: '/greeting',
      headers: { 'accept-language': 'fr, ta-IN;q=0.8' },
    });
    expect(response).toMatchObject({ statusCode: 400, body: expect.stringContaining('<html lang="ta">') });
  });

  it('redirect with a status that turns a POST into a GET', async () => {
    expect(await submitForm('/moved', {})).toMatchObject({ statusCode: 303, headers: { location: '/done' } });
  });

  it.each([
    ['page.css', 200],
    ['figtree-latin-400-normal.woff2', 200],
    ['..%2Flayout.eta', 404],
  ])('answer the asset %s with status %i', async (fileName, statusCode) => {
    expect((await app.inject(`/assets/${fileName}`)).statusCode).toBe(statusCode);
  });

  it.each(['fonts.css', 'page.css', 'forms.css', 'components.css'])('serve every file that %s names', async (name) => {
    const { body } = await app.inject(`/assets/${name}`);
    const responses = await Promise.all(
      [...body.matchAll(/url\('(.+?)'\)/g)].map(([, fileName]) => app.inject(`/assets/${fileName}`)),
    );
    expect(new Set(responses.map(({ statusCode }) => statusCode))).toEqual(new Set([200]));
  });
});

describe('renderMail', () => {
  const content = { to: 'a@example.test', language: 'en', subject: 'Hello', heading: 'Hello', paragraphs: [] };

  it('escapes every field in the HTML part', () => {
    const markup = '"><img>';
    const { html } = renderMail(translator, {
      ...content,
      subject: markup,
      heading: markup,
      paragraphs: [markup],
      code: markup,
      action: { label: markup, url: markup },
      closingParagraphs: [markup],
    });
    expect(html.match(/&quot;&gt;&lt;img&gt;/g)).toHaveLength(7);
  });

  it('spells out the link in the text part', () => {
    const { text } = renderMail(translator, {
      ...content,
      action: { label: 'Open', url: 'https://example.test/?a=1&b=2' },
    });
    expect(text).toContain('Open\nhttps://example.test/?a=1&b=2');
  });
});

describe('createTranslator', () => {
  const resources = {
    en: { demo: { hello: 'Hello', invite: '{{name}} uses {{appName}}' } },
    hi: { demo: { hello: 'नमस्ते' } },
  };
  const t = createTranslator(resources).getFixedT('hi', 'demo');

  it('uses the requested language', () => {
    expect(t('hello')).toBe('नमस्ते');
  });

  it('falls back to English for a missing key', () => {
    expect(t('invite', { name: 'Ravi' })).toBe('Ravi uses Teen Mental Wellness');
  });

  it('does not interpret a value', () => {
    expect(t('invite', { name: '$t(hello) & $&' })).toBe('$t(hello) & $& uses Teen Mental Wellness');
  });
});
