import { HOUR_MS } from '@wellness/domain';
import { afterAll, expect, it } from 'vitest';
import { createTestServer } from '../support/test-server.ts';
import { ScriptedAiModel, sendMessage } from './chat-fixtures.ts';

const server = await createTestServer({ ports: { aiModel: new ScriptedAiModel() } });
afterAll(server.close);

const SECOND_SIGN = 'Nobody would miss me';

async function createUserAfterFirstSign() {
  const user = await server.createUser();
  await sendMessage(user, 'I gave away my things');
  return user;
}

it('makes a second kind of warning sign in a later message high', async () => {
  const user = await createUserAfterFirstSign();
  await sendMessage(user, 'hmm');
  expect((await sendMessage(user, SECOND_SIGN)).crisisMatch.severity).toBe('high');
});

it('does not combine warning signs that are more than an hour apart', async () => {
  const user = await createUserAfterFirstSign();
  server.clock.advanceTime(HOUR_MS + 1);
  expect((await sendMessage(user, SECOND_SIGN)).crisisMatch.severity).toBe('low');
});

it('does not flag an ordinary message after two warning signs', async () => {
  const user = await createUserAfterFirstSign();
  await sendMessage(user, SECOND_SIGN);
  expect((await sendMessage(user, 'I have maths next')).crisisMatch).toBeNull();
});
