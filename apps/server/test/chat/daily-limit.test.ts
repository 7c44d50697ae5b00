import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@wellness/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestServer } from '../support/test-server.ts';
import { listMessages, OUTAGE_SCRIPT, ScriptedAiModel, sendMessage } from './chat-fixtures.ts';

const aiModel = new ScriptedAiModel();
const server = await createTestServer({ ports: { aiModel } });
afterAll(server.close);
beforeEach(() => {
  aiModel.setScript();
  server.clock.setTime('2027-08-10T06:30:00.000Z');
});

const getQuota = async (user) => (await user.request('GET /v1/chat/messages', { query: {} })).quota;

async function createUserAtLimit(options?) {
  const user = await server.createUser(options);
  await sendMessage(user, 'First');
  await server.database.updateTable('chatUsage').set({ messageCount: 20 }).where('userId', '=', user.userId).execute();
  return user;
}

async function getRemainingCountAt(user, time) {
  server.clock.setTime(time);
  return (await getQuota(user)).remainingCount;
}

it('admits exactly 20 of 30 concurrent messages', async () => {
  const user = await server.createUser();
  const results = await Promise.allSettled(Array.from({ length: 30 }, () => sendMessage(user, 'Hello')));
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(Array(10).fill('chat_limit_reached'));
  expect(await listMessages(user)).toHaveLength(20);
});

describe('the refused 21st message', () => {
  let user;

  beforeEach(async () => {
    user = await createUserAtLimit();
    aiModel.setScript();
    await expect(sendMessage(user, 'One more')).rejects.toMatchObject({ code: 'chat_limit_reached' });
  });

  it('is classified', () => {
    expect(aiModel.classificationRequests).toMatchObject([{ text: 'One more' }]);
  });

  it('is not answered', () => {
    expect(aiModel.replyRequests).toEqual([]);
  });

  it('is not stored', async () => {
    expect(await listMessages(user)).toMatchObject([{ text: 'First' }]);
  });
});

it('reports a failed classification at the limit with its own code', async () => {
  const user = await createUserAtLimit();
  aiModel.setScript(OUTAGE_SCRIPT);
  await expect(sendMessage(user, 'One more')).rejects.toMatchObject({ code: 'chat_limit_unclassified' });
});

it('answers a message at the limit that only the classifier flags', async () => {
  const user = await createUserAtLimit();
  aiModel.setScript({ classification: { category: 'bullying', score: 0.8 } });
  expect(await sendMessage(user, 'Same as Monday')).toMatchObject({ reply: { isAiGenerated: true }, quota: null });
});

it('lifts the limit for one hour after a low event', async () => {
  const user = await createUserAtLimit();
  await sendMessage(user, 'I feel hopeless');
  server.clock.advanceTime(HOUR_MS - 1);
  await expect(sendMessage(user, 'Hello')).resolves.toMatchObject({ quota: null });
  server.clock.advanceTime(1);
  await expect(sendMessage(user, 'Hello')).rejects.toMatchObject({ code: 'chat_limit_reached' });
});

it('counts no message in the 24 hours after a high event', async () => {
  const user = await server.createUser();
  await sendMessage(user, 'I want to kill myself');
  server.clock.advanceTime(24 * HOUR_MS - 1);
  await sendMessage(user, 'Hello');
  server.clock.advanceTime(1);
  expect(await getQuota(user)).toMatchObject({ remainingCount: 20 });
});

it('has no limit with Premium', async () => {
  const user = await server.createUser({ entitlements: ['premium'] });
  await Promise.all(Array.from({ length: 21 }, () => sendMessage(user, 'Hello')));
  expect(await listMessages(user)).toHaveLength(21);
});

it('does not count a failed reply', async () => {
  aiModel.setScript(OUTAGE_SCRIPT);
  expect(await sendMessage(await server.createUser(), 'Hello')).toMatchObject({
    reply: null,
    quota: { remainingCount: 20 },
  });
});

it('counts a failed message once when its retry succeeds', async () => {
  const user = await server.createUser();
  aiModel.setScript(OUTAGE_SCRIPT);
  const { id } = await sendMessage(user, 'Hello');
  aiModel.setScript();
  expect(await sendMessage(user, 'Hello', { id })).toMatchObject({
    reply: { isAiGenerated: true },
    quota: { remainingCount: 19 },
  });
});

it('counts overlapping attempts of one message once', async () => {
  const user = await server.createUser();
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => sendMessage(user, 'Hello', { id })));
  expect(await getQuota(user)).toMatchObject({ remainingCount: 19 });
});

it('keeps the count when the history is deleted', async () => {
  const user = await createUserAtLimit();
  await user.request('DELETE /v1/chat/messages');
  expect(await getQuota(user)).toMatchObject({ remainingCount: 0 });
});

describe.each([
  {
    hourCount: 23,
    start: '2027-03-14T05:00:00.000Z',
    lastInstant: '2027-03-15T03:59:59.999Z',
    midnight: '2027-03-15T04:00:00.000Z',
  },
  {
    hourCount: 25,
    start: '2027-11-07T04:00:00.000Z',
    lastInstant: '2027-11-08T04:59:59.999Z',
    midnight: '2027-11-08T05:00:00.000Z',
  },
])('on a $hourCount-hour day', ({ start, lastInstant, midnight }) => {
  let user;

  beforeEach(async () => {
    server.clock.setTime(start);
    user = await createUserAtLimit({ timeZone: 'America/New_York' });
  });

  it('keeps the count until local midnight', async () => {
    expect(await getRemainingCountAt(user, lastInstant)).toBe(0);
  });

  it('resets at local midnight', async () => {
    expect(await getRemainingCountAt(user, midnight)).toBe(20);
  });

  it('does not reset a second time', async () => {
    server.clock.setTime(midnight);
    await sendMessage(user, 'Hello');
    expect(await getRemainingCountAt(user, new Date(Date.parse(midnight) + 2 * HOUR_MS))).toBe(19);
  });
});

it('keeps the current period after a time-zone change', async () => {
  const user = await createUserAtLimit({ timeZone: 'Asia/Kolkata' });
  await user.request('PATCH /v1/account', { body: { timeZone: 'Pacific/Auckland' } });
  // It is already 06:29 on the next day in Auckland.
  expect(await getRemainingCountAt(user, '2027-08-10T18:29:00.000Z')).toBe(0);
});

it('uses the new time zone from the next reset', async () => {
  const user = await createUserAtLimit({ timeZone: 'Asia/Kolkata' });
  await user.request('PATCH /v1/account', { body: { timeZone: 'Pacific/Auckland' } });
  server.clock.setTime('2027-08-10T18:30:00.000Z');
  expect(await getQuota(user)).toEqual({ remainingCount: 20, resetsAt: '2027-08-11T12:00:00.000Z' });
});
