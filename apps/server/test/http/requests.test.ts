import { Readable } from 'node:stream';
import Joi from 'joi';
import { describe, expect, it } from 'vitest';
import { AppError } from '../../src/app-error.ts';
import { createApp } from '../../src/http/create-app.ts';
import { registerRawRoute } from '../../src/http/routes.ts';
import { uuidSchema } from '../../src/http/schemas.ts';
import { createLogger } from '../../src/logger.ts';

async function createExampleApp(routeOptions = {}, trustedProxies: string[] = []) {
  const logLines: string[] = [];
  const app = await createApp(createLogger('debug', { write: (line) => logLines.push(line) }), trustedProxies);
  registerRawRoute(app, 'POST /links/:token', { access: 'public', handler: () => undefined, ...routeOptions });
  const postBody = (body?: string, headers = {}) =>
    app.inject({
      method: 'POST',
      url: '/links/MARKER?q=MARKER',
      body,
      headers: { 'content-type': 'application/json', ...headers },
    });
  return { app, postBody, logLines };
}

const createNestedJson = (depth: number) => '['.repeat(depth) + ']'.repeat(depth);

describe('request bodies', () => {
  it.each([
    ['truncated JSON', '{"text": "hel', 400, 'request_malformed'],
    ['a __proto__ key', '{"__proto__": {}}', 400, 'request_malformed'],
    ['more than 256 KiB', JSON.stringify('a'.repeat(256 * 1024)), 413, 'request_too_large'],
    ['65 levels of nesting', createNestedJson(65), 413, 'request_too_large'],
  ])('are refused with %s', async (_description, body, statusCode, code) => {
    const response = await (await createExampleApp()).postBody(body);
    expect([response.statusCode, response.json().code]).toEqual([statusCode, code]);
  });

  it.each([
    ['no content', ''],
    ['64 levels of nesting', createNestedJson(64)],
    ['brackets and quotes inside a string', JSON.stringify({ text: `\\"${'['.repeat(100)}` })],
  ])('are accepted with %s', async (_description, body) => {
    expect((await (await createExampleApp()).postBody(body)).statusCode).toBe(204);
  });

  it('are reported by field and rule, without the value', async () => {
    const { postBody } = await createExampleApp({ body: Joi.object({ id: uuidSchema }) });
    expect((await postBody('{"id": "MARKER"}')).json()).toEqual({
      code: 'request_invalid',
      message: 'Invalid id (string.pattern.base)',
    });
  });
});

describe('responses', () => {
  it('use the error format for an unknown route', async () => {
    const { app } = await createExampleApp();
    expect((await app.inject('/missing')).json()).toMatchObject({ code: 'not_found' });
  });

  it('use the error format for a malformed URL', async () => {
    const { app } = await createExampleApp();
    expect((await app.inject({ method: 'POST', url: '/links/%E0%A4' })).json()).toMatchObject({
      code: 'request_malformed',
    });
  });

  it('hide the message of an unexpected error', async () => {
    const { postBody } = await createExampleApp({ handler: () => Promise.reject(new Error('MARKER')) });
    expect((await postBody()).json()).toEqual({
      code: 'internal_error',
      message: expect.not.stringContaining('MARKER'),
    });
  });

  it('tell a limited caller when to retry', async () => {
    const error = new AppError('rate_limited', '', { retryAfterSeconds: 90 });
    const { postBody } = await createExampleApp({ handler: () => Promise.reject(error) });
    expect((await postBody()).headers['retry-after']).toBe('90');
  });

  it.each([
    ['cache-control', 'no-store'],
    ['referrer-policy', 'no-referrer'],
  ])('have the header %s: %s', async (name, expectedValue) => {
    const { headers } = await (await createExampleApp()).postBody();
    expect(headers[name]).toBe(expectedValue);
  });

  it('can be streamed', async () => {
    const { postBody } = await createExampleApp({ handler: ({ reply }) => reply.send(Readable.from(['a', 'b'])) });
    expect(await postBody()).toMatchObject({ statusCode: 200, body: 'ab' });
  });
});

describe('closing', () => {
  it('finishes a request in progress without waiting for its keep-alive connection', async () => {
    const started = Promise.withResolvers<void>();
    const result = Promise.withResolvers<string>();
    const { app } = await createExampleApp({
      handler() {
        started.resolve();
        return result.promise;
      },
    });
    const response = fetch(`${await app.listen({ host: '127.0.0.1', port: 0 })}/links/a`, { method: 'POST' });
    await started.promise;
    const closed = app.close();
    await expect.poll(() => app.server.listening).toBe(false);
    result.resolve('saved');
    await closed;
    expect(await (await response).text()).toBe('saved');
  });
});

describe('client addresses', () => {
  it.each([
    [[], '127.0.0.1'],
    [['127.0.0.1'], '203.0.113.9'],
  ])('with trusted proxies %j, resolve to %s', async (trustedProxies, expectedAddress) => {
    const { postBody } = await createExampleApp({ handler: ({ request }) => request.ip }, trustedProxies);
    expect((await postBody('', { 'x-forwarded-for': '198.51.100.1, 203.0.113.9' })).body).toBe(expectedAddress);
  });
});

describe('logs', () => {
  it('name the route pattern of a request', async () => {
    const { postBody, logLines } = await createExampleApp();
    await postBody();
    expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
      { method: 'POST', route: '/links/:token', statusCode: 204 },
    ]);
  });

  it('hold nothing from the URL, headers, body or error text of a failed request', async () => {
    const error = Object.assign(new Error('MARKER\n    at MARKER', { cause: new Error('MARKER') }), {
      detail: 'MARKER',
    });
    const { postBody, logLines } = await createExampleApp({ handler: () => Promise.reject(error) });
    await postBody('"MARKER"', { authorization: 'Bearer MARKER' });
    expect(logLines.join('')).toContain('requests.test.ts');
    expect(logLines.join('')).not.toContain('MARKER');
  });

  it('omit the text of an error that is logged without a message', async () => {
    const { app, logLines } = await createExampleApp();
    app.log.error(new Error('MARKER'));
    app.log.error({ err: new Error('MARKER') });
    expect(logLines).toEqual([expect.not.stringContaining('MARKER'), expect.not.stringContaining('MARKER')]);
  });
});
