import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { createTestServer } from '../support/test-server.ts';

const VALID_RESULT = { tool: 'gad7', answers: [2, 2, 1, 1, 1, 1, 0], score: 8, band: 'mild' };
const VALID_CSSRS_RESULT = { tool: 'cssrs', answers: [1, 0, null, null, null, 0, null], score: null, band: 'low' };

const server = await createTestServer();
afterAll(server.close);

async function pushResult(data) {
  const user = await server.createUser();
  const createdAt = '2027-08-10T06:00:00.000Z';
  const record = {
    data,
    type: 'screening_result',
    id: randomUUID(),
    authorId: user.userId,
    bookId: null,
    revisionOf: null,
    state: 'live',
    localDate: '2027-08-10',
    createdAt,
    updatedAt: createdAt,
    version: { a1: 1 },
  };
  const { results } = await user.request('POST /v1/sync/push', { body: { records: [record] } });
  const { records } = await user.request('POST /v1/sync/pull', { body: { cursor: {} } });
  return { pushOutcome: results[0], storedResults: records.map((storedRecord) => storedRecord.data) };
}

describe('pushing a screening result', () => {
  it.each([VALID_RESULT, VALID_CSSRS_RESULT])('stores a correctly scored $tool result', async (result) => {
    expect((await pushResult(result)).storedResults).toEqual([result]);
  });

  it.each([
    ['too few answers', { ...VALID_RESULT, answers: [2, 2, 1, 1, 1, 1] }],
    ['an unanswered item', { ...VALID_RESULT, answers: [2, 2, 1, 1, 1, 1, null] }],
    ['an out-of-range answer', { ...VALID_RESULT, answers: [4, 0, 1, 1, 1, 1, 0] }],
    ['a string answer', { ...VALID_RESULT, answers: [2, 2, 1, 1, 1, 1, '0'] }],
    ['a wrong score', { ...VALID_RESULT, score: 7 }],
    ['a wrong band', { ...VALID_RESULT, band: 'minimal' }],
    ['an unknown tool', { ...VALID_RESULT, tool: 'gad2' }],
    ['a C-SSRS total', { ...VALID_CSSRS_RESULT, score: 1 }],
    ['an answer to a skipped C-SSRS item', { ...VALID_CSSRS_RESULT, answers: [1, 0, 0, null, null, 0, null] }],
  ])('rejects %s', async (_description, result) => {
    expect(await pushResult(result)).toMatchObject({
      pushOutcome: { status: 'rejected', reason: 'invalid' },
      storedResults: [],
    });
  });
});
