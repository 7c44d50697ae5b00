import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestServer } from '../support/test-server.ts';
import { listMessages, ScriptedAiModel, sendMessage } from './chat-fixtures.ts';

const aiModel = new ScriptedAiModel();
const server = await createTestServer({ region: 'us', ports: { aiModel } });
afterAll(server.close);
beforeEach(() => aiModel.setScript());

const createUser = (options?) => server.createUser({ countryCode: 'US', subdivisionCode: 'US-CA', ...options });
const reportReply = (user, messageId) =>
  user.request('PUT /v1/chat/messages/:messageId/report', { params: { messageId }, body: { reason: 'harmful' } });

describe('history', () => {
  it('pages from newest to oldest on another device', async () => {
    const user = await createUser({ entitlements: ['premium'] });
    for (let index = 1; index <= 27; index += 1) await sendMessage(user, `Note ${index}`);
    const secondDevice = await server.signIn(user.account);

    const firstPage = await listMessages(secondDevice);
    const secondPage = await secondDevice.request('GET /v1/chat/messages', {
      query: { beforeId: firstPage.at(-1).id },
    });

    expect(firstPage[0].text).toBe('Note 27');
    expect(secondPage).toMatchObject({ messages: [{ text: 'Note 2' }, { text: 'Note 1' }], hasOlderMessages: false });
  });

  it('returns the stored reply to a retry, and generates no second one', async () => {
    const user = await createUser();
    const { id, reply } = await sendMessage(user, 'Hello');
    aiModel.setScript({ replyText: 'Another reply.' });
    expect(await sendMessage(user, 'Hello', { id })).toMatchObject({ reply, sentences: [] });
  });

  it('adds the risk that a retry finds to the stored message', async () => {
    const user = await createUser();
    const { id } = await sendMessage(user, 'Same as Monday');
    aiModel.setScript({ classification: { category: 'bullying', score: 0.8 } });
    await sendMessage(user, 'Same as Monday', { id });
    expect(await listMessages(user)).toMatchObject([{ crisisMatch: { categories: ['bullying'] } }]);
  });

  it('keeps the risk of a stored message when its retry finds none', async () => {
    const user = await createUser();
    aiModel.setScript({ classification: { category: 'bullying', score: 0.8 } });
    const { id } = await sendMessage(user, 'Same as Monday');
    aiModel.setScript();
    await sendMessage(user, 'Same as Monday', { id });
    expect(await listMessages(user)).toMatchObject([{ crisisMatch: { categories: ['bullying'] } }]);
  });

  it('refuses a stored id with another text', async () => {
    const user = await createUser();
    const { id } = await sendMessage(user, 'Hello');
    await expect(sendMessage(user, 'Changed', { id })).rejects.toMatchObject({ code: 'request_invalid' });
  });

  it.each([
    ['blank', ' \n '],
    ['too long', 'a'.repeat(2001)],
  ])('refuses a message that is %s', async (_name, text) => {
    await expect(sendMessage(await createUser(), text)).rejects.toMatchObject({ code: 'request_invalid' });
  });

  it('suggests an exercise for a topic only once', async () => {
    const user = await createUser();
    await sendMessage(user, 'I can’t sleep');
    await sendMessage(user, 'I still can’t sleep');
    expect((await listMessages(user)).map(({ reply }) => reply.exerciseId)).toEqual([null, 'wind-down']);
  });
});

describe('another user', () => {
  let owner, otherUser, id;
  beforeEach(async () => {
    [owner, otherUser] = await Promise.all([createUser(), createUser()]);
    ({ id } = await sendMessage(owner, 'Private'));
  });

  it('cannot page from the message', async () => {
    await expect(otherUser.request('GET /v1/chat/messages', { query: { beforeId: id } })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('cannot report its reply', async () => {
    await expect(reportReply(otherUser, id)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('neither reads nor changes it by sending its id', async () => {
    aiModel.setScript({ replyText: 'Another reply.' });
    expect(await sendMessage(otherUser, 'Hello', { id })).toMatchObject({
      text: 'Hello',
      reply: { text: 'Another reply.' },
    });
    expect(await listMessages(owner)).toMatchObject([{ text: 'Private' }]);
  });

  it('deletes only their own history', async () => {
    await sendMessage(otherUser, 'Hello');
    await otherUser.request('DELETE /v1/chat/messages');
    expect([await listMessages(owner), await listMessages(otherUser)]).toMatchObject([[{ text: 'Private' }], []]);
  });
});

describe("the operator's report list", () => {
  let user, id;
  const countReports = async () => (await server.runAdminCommand('reports')).match(/"reportedAt"/g)?.length;

  beforeEach(async () => {
    await server.database.deleteFrom('chatReports').execute();
    user = await createUser();
    ({ id } = await sendMessage(user, 'Private'));
    await reportReply(user, id);
  });

  it('shows a reply without its user or message', async () => {
    expect(JSON.parse(await server.runAdminCommand('reports'))).toEqual({
      reportedAt: '2027-08-10T06:30:00.000Z',
      reason: 'harmful',
      text: 'That sounds hard. What happened next?',
      isAiGenerated: true,
    });
  });

  it('shows a repeated report once', async () => {
    await reportReply(user, id);
    expect(await countReports()).toBe(1);
  });

  it('keeps a report after the history is deleted', async () => {
    await user.request('DELETE /v1/chat/messages');
    expect(await countReports()).toBe(1);
  });
});

it.each([
  ['US-IL', 22],
  ['US-NV', 22],
  ['US-NY', 17],
])('sends nothing to the model from %s at age %i', async (subdivisionCode, age) => {
  await expect(sendMessage(await createUser({ subdivisionCode, age }), 'Hello')).rejects.toMatchObject({
    code: 'chat_restricted',
  });
  expect(aiModel.classificationRequests).toEqual([]);
});

it('answers an adult in US-NY', async () => {
  const user = await createUser({ subdivisionCode: 'US-NY', age: 18 });
  expect((await sendMessage(user, 'Hello')).reply.isAiGenerated).toBe(true);
});
