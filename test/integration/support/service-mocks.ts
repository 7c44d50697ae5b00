import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer as readBuffer } from 'node:stream/consumers';
import { endCompletion, startModelServerMock } from '../../../apps/server/test/chat/model-server-mock.ts';
import { startTwilioMock } from '../../../apps/server/test/contacts/twilio-mock.ts';
import { MessageStore } from '../../../dev/server/src/inbox/message-store.ts';
import { startSmtpServer } from '../../../dev/server/src/inbox/smtp-server.ts';

const BUCKET_MAX_OBJECT_COUNT = 500;

/** Serves PutObject and GetObject from memory, and keeps only the newest objects. */
async function startBucketMock() {
  const bytesByPath = new Map<string | undefined, Buffer>();
  const server = createServer(async (request, response) => {
    const path = request.url?.split('?')[0];
    if (request.method === 'PUT') bytesByPath.set(path, await readBuffer(request));
    if (bytesByPath.size > BUCKET_MAX_OBJECT_COUNT) bytesByPath.delete(bytesByPath.keys().next().value);
    response.end(request.method === 'GET' ? bytesByPath.get(path) : undefined);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

/** Starts, on loopback, every service that the production adapters call. None adds a delay. */
export async function startServiceMocks() {
  const inbox = new MessageStore();
  const smtpServer = await startSmtpServer(inbox);
  const twilio = await startTwilioMock();
  const bucket = await startBucketMock();
  const model = await startModelServerMock(({ response_format: responseFormat }, response) =>
    endCompletion(response, responseFormat ? '{"category": "none", "score": 0}' : 'That sounds hard.'),
  );

  function getSignInCode(email: string) {
    return /\b\d{6}\b/.exec(inbox.listMessages(email)[0]?.text ?? '')?.[0];
  }

  async function stopMocks() {
    twilio.stop();
    bucket.stop();
    model.close();
    await smtpServer.stop();
  }

  const environment = {
    SMTP_URL: smtpServer.url,
    TWILIO_API_URL: twilio.url,
    S3_ENDPOINT: bucket.url,
    AI_MODEL_URL: model.url,
  };
  return { environment, twilio, getSignInCode, stop: stopMocks };
}

export type ServiceMocks = Awaited<ReturnType<typeof startServiceMocks>>;
