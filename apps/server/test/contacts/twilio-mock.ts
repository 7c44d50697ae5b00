import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

type MockResponse = { status: number; code?: number } | 'disconnect' | 'no_response';

/** Serves Twilio's Messages endpoint on loopback. It accepts a message unless nextResponses holds another response. */
export async function startTwilioMock() {
  const requests: { url?: string; authorization?: string; fields: Record<string, string>; receivedTime: number }[] = [];
  const nextResponses: MockResponse[] = [];

  const server = createServer(async (request, response) => {
    const fields = Object.fromEntries(new URLSearchParams(await readText(request)));
    requests.push({ url: request.url, authorization: request.headers.authorization, fields, receivedTime: Date.now() });
    const next = nextResponses.shift() ?? { status: 201 };
    if (next === 'disconnect') response.destroy();
    if (typeof next === 'string') return;
    const body = next.status === 201 ? { sid: 'SM1', status: 'queued' } : { ...next, message: `Refused ${fields.To}` };
    response.writeHead(next.status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    nextResponses,
    stop: () => server.close().closeAllConnections(),
  };
}
