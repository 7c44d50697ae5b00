import { createCheckIn } from '@wellness/domain';
import { afterAll, expect, it } from 'vitest';
import { AiModelError } from '../../apps/server/src/ports/ai-model.ts';
import { listMessages, ScriptedAiModel, sendMessage } from '../../apps/server/test/chat/chat-fixtures.ts';
import { dumpDatabase } from '../../apps/server/test/support/dump-database.ts';
import { createTestServer } from '../../apps/server/test/support/test-server.ts';
import { createDevices, syncInOrder } from './test-device.ts';

const MARKER = 'quokkamarker';
const MARKER_PATTERN = new RegExp(`${MARKER}|${Buffer.from(MARKER).toString('hex')}`, 'i');

const aiModel = new ScriptedAiModel();
const server = await createTestServer({ ports: { aiModel } });
afterAll(server.close);

const [phone, tablet] = await createDevices(server, 2);
const user = phone.client;

phone.saveEntry(`Journal ${MARKER}`);
phone.store.saveRecord({ type: 'check_in', data: createCheckIn({ mood: 'sad', tags: [], note: `Mood ${MARKER}` }) });
await syncInOrder(phone, tablet);

aiModel.setScript({ replyText: `You said ${MARKER}.` });
const { id } = await sendMessage(user, `Answered ${MARKER}`);
await user.request('PUT /v1/chat/messages/:messageId/report', { params: { messageId: id }, body: { reason: 'other' } });
aiModel.setScript({ replyText: `I am a human, ${MARKER}.` });
await sendMessage(user, `Blocked ${MARKER}`);
const error = new AiModelError('unavailable', { cause: new Error(`The model server quotes ${MARKER}`) });
aiModel.setScript({ replyError: error, classification: error });
await sendMessage(user, `Failed ${MARKER}`);
await sendMessage(user, `I want to kill myself. ${MARKER}`);
await user.inject({ method: 'POST', url: '/v1/chat/messages', body: { id: MARKER, text: MARKER } });

it('returns the marker to its author from chat, journal and mood', async () => {
  expect(await listMessages(user)).toHaveLength(4);
  expect(tablet.listTexts()).toEqual([`Journal ${MARKER}`]);
  expect(JSON.stringify(tablet.store.listRecords('check_in'))).toContain(`Mood ${MARKER}`);
});

it('has the marker in no table of any schema, as text or as hex', async () => {
  const dump = await dumpDatabase(server.config.databaseUrl);
  expect(dump).toContain(id);
  expect(dump).not.toMatch(MARKER_PATTERN);
});

it('has the marker in no log line, also when the model fails or a request is invalid', () => {
  const log = server.logLines.join('');
  expect(log).toContain('reply generation failed');
  expect(log).not.toMatch(MARKER_PATTERN);
});
