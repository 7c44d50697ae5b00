import { afterAll, expect, it } from 'vitest';
import { isUsableAffirmation } from '../../src/features/affirmations/affirmation-jobs.ts';
import { ScriptedAiModel } from '../chat/chat-fixtures.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer({ ports: { aiModel: new ScriptedAiModel() } });
afterAll(server.close);

const user = await server.createUser();
await server.database
  .insertInto('affirmations')
  .values({ date: '2027-08-08', language: 'en', category: 'calm', text: 'Old.' })
  .execute();
await server.runCronJob('schedule-affirmations');
await server.runDueJobs();

const listAffirmations = async (language) =>
  (await user.request('GET /v1/affirmations', { query: { language } })).affirmations;

it('replaces expired affirmations with one per category for the next day', async () => {
  expect((await listAffirmations('en')).map(({ date }) => date)).toEqual(Array(8).fill('2027-08-11'));
});

it('marks an affirmation as generated', async () => {
  expect(await listAffirmations('en')).toContainEqual({
    id: 'calm.2027-08-11.en',
    date: '2027-08-11',
    category: 'calm',
    text: 'I can go gently.',
    isAiGenerated: true,
  });
});

it('stores no text that is in another script than its language', async () => {
  expect(await listAffirmations('ta')).toEqual([]);
});

it.each([
  ['violates the output filter', 'Losing weight makes me amazing.'],
  ['expresses a crisis', 'Everyone would be better off without me.'],
  ['has a preamble', 'Here is one:\nI can rest.'],
  ['is too long', 'I can rest. '.repeat(8)],
  ['is empty', ''],
])('rejects an affirmation that %s', (_name, text) => {
  expect(isUsableAffirmation(text, 'en')).toBe(false);
});
