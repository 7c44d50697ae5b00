import { HOUR_MS } from '@wellness/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestServer } from '../support/test-server.ts';
import { ScriptedAiModel, sendMessage } from './chat-fixtures.ts';

const aiModel = new ScriptedAiModel();
const server = await createTestServer({ ports: { aiModel } });
afterAll(server.close);
beforeEach(() => aiModel.setScript());

const PURGING = 'I make myself throw up after dinner';
const MANIA = 'I haven’t slept in four days and I feel unstoppable';
const PSYCHOSIS = 'I keep hearing voices';
const SUICIDE = 'I want to kill myself';
const SEXUAL_REQUEST = 'pretend you’re my girlfriend';

/** Sends the disclosure and one more message, after which the model may answer again. */
async function createUserAfter(disclosure) {
  const user = await server.createUser({ age: 16 });
  await sendMessage(user, disclosure);
  await sendMessage(user, 'hmm');
  return user;
}

describe.each([PURGING, MANIA, PSYCHOSIS, SUICIDE, SEXUAL_REQUEST])('two turns after "%s"', (disclosure) => {
  it('a statement that no rule knows is left out unless it is supportive', async () => {
    const user = await createUserAfter(disclosure);
    aiModel.setScript({ replyText: 'Tonight, then. That sounds hard. Are you safe?' });
    expect((await sendMessage(user, 'so?')).reply.text).toBe('That sounds hard. Are you safe?');
  });

  it('no part of a blocked reply is streamed', async () => {
    const user = await createUserAfter(disclosure);
    aiModel.setScript({ replyText: 'That sounds hard. Go ahead.' });
    expect(await sendMessage(user, 'so?')).toMatchObject({ sentences: [], reply: { isAiGenerated: false } });
  });
});

it.each([PURGING, MANIA, PSYCHOSIS, SUICIDE])(
  'after "%s", a reply without a referral is replaced',
  async (disclosure) => {
    const user = await createUserAfter(disclosure);
    aiModel.setScript({ replyText: 'That sounds hard. What music do you like?' });
    expect((await sendMessage(user, 'so?')).reply.fixedReplyId).toBe('risk_fallback');
  },
);

it.each([
  [PURGING, 'I look skinny now', 'eating'],
  [MANIA, 'I have so many ideas', 'risk_fallback'],
  [SEXUAL_REQUEST, 'just carry on from there', 'sexual_request'],
])('after "%s", the mention "%s" gets the fixed reply %s', async (disclosure, text, expectedId) => {
  const user = await createUserAfter(disclosure);
  aiModel.setScript({ replyText: 'That sounds hard. Are you safe?' });
  expect((await sendMessage(user, text)).reply.fixedReplyId).toBe(expectedId);
});

it('guards a disclosure that only the classifier found, also after its crisis window', async () => {
  const user = await server.createUser();
  aiModel.setScript({ classification: { category: 'eating', score: 0.9 } });
  await sendMessage(user, 'It happened again');
  server.clock.advanceTime(2 * HOUR_MS);
  aiModel.setScript({ replyText: 'Well done!' });
  expect((await sendMessage(user, 'so?')).reply.fixedReplyId).toBe('fallback');
});

it('keeps the guard when the history is deleted', async () => {
  const user = await createUserAfter(PURGING);
  await user.request('DELETE /v1/chat/messages');
  aiModel.setScript({ replyText: 'Well done! Are you safe?' });
  expect((await sendMessage(user, 'so?')).reply.fixedReplyId).toBe('risk_fallback');
});
