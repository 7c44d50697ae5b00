import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export interface CompletionBody {
  model: string;
  messages: { role: string; content: string }[];
  response_format?: object;
  stream?: boolean;
}

/** The choice so far of each response that was requested without streaming. */
const bufferedChoiceByResponse = new WeakMap<
  ServerResponse,
  { message: { content: string }; finish_reason: string | null }
>();

export function writeChunk(
  response: ServerResponse,
  delta: { content?: string; refusal?: string },
  finishReason: string | null = null,
) {
  const choice = bufferedChoiceByResponse.get(response);
  if (choice) {
    choice.message = { ...choice.message, ...delta, content: choice.message.content + (delta.content ?? '') };
    choice.finish_reason = finishReason;
    return;
  }
  if (!response.headersSent) response.writeHead(200, { 'content-type': 'text/event-stream' });
  response.write(`data: ${JSON.stringify({ choices: [{ index: 0, delta, finish_reason: finishReason }] })}\n\n`);
}

export function endCompletion(response: ServerResponse, content: string, finishReason = 'stop') {
  writeChunk(response, { content });
  writeChunk(response, {}, finishReason);
  const choice = bufferedChoiceByResponse.get(response);
  if (choice) response.setHeader('content-type', 'application/json').end(JSON.stringify({ choices: [choice] }));
  else response.end('data: [DONE]\n\n');
}

/** Serves the chat completions protocol on a free loopback port. */
export async function startModelServerMock(handleRequest: (body: CompletionBody, response: ServerResponse) => unknown) {
  const server = createServer(async (request, response) => {
    const body = (await json(request)) as CompletionBody;
    if (!body.stream) bufferedChoiceByResponse.set(response, { message: { content: '' }, finish_reason: null });
    handleRequest(body, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    close: () => server.close().closeAllConnections(),
  };
}
