import type { FastifyInstance } from 'fastify';
import type { InboxContext } from './inbox-context.ts';
import type { StoredMessage } from './message-store.ts';
import { sendInboxPage } from './send-inbox-page.ts';

const LISTED_MESSAGE_COUNT = 100;

function describeMessage({ id, receivedAt, message }: StoredMessage) {
  const time = receivedAt.toLocaleTimeString('en-GB');
  return { ...message, id, time, code: /^\d{6}$/m.exec(message.text)?.[0] };
}

export function registerMessagesPage(app: FastifyInstance, { inbox }: InboxContext): void {
  const getLatestId = () => inbox.listEntries()[0]?.id ?? 0;

  app.get<{ Querystring: { id?: string } }>('/', (request, reply) => {
    const messages = inbox.listEntries().slice(0, LISTED_MESSAGE_COUNT).map(describeMessage);
    const selectedMessage = messages.find(({ id }) => String(id) === request.query.id) ?? messages[0];
    return sendInboxPage(reply, 'messages', { messages, selectedMessage, latestId: getLatestId() });
  });

  app.get('/api/messages/latest-id', getLatestId);
  app.get<{ Querystring: { to?: string } }>('/api/messages', (request) => inbox.listMessages(request.query.to));
}
