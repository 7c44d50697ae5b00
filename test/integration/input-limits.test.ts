import { once } from 'node:events';
import { request } from 'node:http';
import { createJournalEntry } from '@wellness/domain';
import { afterAll, describe, expect, it } from 'vitest';
import { startDeployment } from './support/deployment.ts';
import { createEntryRecord } from './support/user-actions.ts';

const PUSH_ROUTE = 'POST /v1/sync/push';
const UPLOAD_ROUTE = 'PUT /v1/attachments/00000000-0000-4000-8000-000000000000';
const CONCURRENT_REQUEST_COUNT = 8;

const deployment = await startDeployment({ variables: { NODE_OPTIONS: '--max-old-space-size=192' } });
const user = await deployment.signUpUser();
afterAll(deployment.stop);

const createArrayJson = (itemJson: string, length: number) => `[${Array(length).fill(itemJson).join()}]`;

function createPushJson(attachmentsJson: string) {
  const json = JSON.stringify({ records: [createEntryRecord(user.userId)] });
  return json.replace('"attachments":[]', `"attachments":${attachmentsJson}`);
}

/** Resolves to the distinct error codes and rejection reasons. */
async function sendConcurrently(route: string, body) {
  const requests = Array.from({ length: CONCURRENT_REQUEST_COUNT }, () =>
    user.request(route, body).then(
      ({ results: [result] }) => result.reason ?? result.status,
      (error) => error.code,
    ),
  );
  return [...new Set(await Promise.all(requests))];
}

describe('a server with a heap of 192 MB', () => {
  it.each([PUSH_ROUTE, UPLOAD_ROUTE, 'POST /v1/auth/code'])(
    'refuses 1 GB for %s before any of it arrives',
    async (route) => {
      const [method, path] = route.split(' ');
      const headers = { ...user.headers, 'content-type': 'application/json', 'content-length': 2 ** 30 };
      const pendingRequest = request(deployment.replicas[0].url + path, { method, headers });
      pendingRequest.flushHeaders();
      const [response] = await once(pendingRequest, 'response');
      pendingRequest.destroy();
      expect(response.statusCode).toBe(413);
    },
  );

  it.each([
    ['two million nested arrays', () => '['.repeat(2_000_000) + ']'.repeat(2_000_000)],
    ['a million records', () => `{"records":${createArrayJson('{}', 1_300_000)}}`],
    ['a million attachments', () => createPushJson(createArrayJson('{}', 1_300_000))],
    ['30,000 arrays of depth 50', () => createPushJson(createArrayJson('['.repeat(50) + ']'.repeat(50), 30_000))],
  ])('refuses a push of %s', async (_name, createBody) => {
    expect(await sendConcurrently(PUSH_ROUTE, createBody())).toEqual(['request_too_large']);
  });

  it('rejects an entry of four million characters', async () => {
    const records = [createEntryRecord(user.userId, 'a'.repeat(4_000_000))];
    expect(await sendConcurrently(PUSH_ROUTE, { records })).toEqual(['too_large']);
  });

  it('refuses a drawing of two million nested arrays', async () => {
    const bytes = Buffer.from(`{"formatVersion":1,"strokes":${'['.repeat(2_000_000)}${']'.repeat(2_000_000)}}`);
    expect(await sendConcurrently(UPLOAD_ROUTE, bytes)).toEqual(['attachment_type_unsupported']);
  });

  it('accepts an entry of 50,000 lines', async () => {
    const records = [{ ...createEntryRecord(user.userId), data: createJournalEntry('a\n'.repeat(49_999)) }];
    expect(await sendConcurrently(PUSH_ROUTE, { records })).toEqual(['accepted']);
  });
});
