import { ReadableStream } from 'node:stream/web';
import { Agent, request } from 'undici';

/** The default dispatcher can belong to the undici version inside Node. */
const dispatcher = new Agent();

/**
 * The part of fetch that the openai client uses for JSON: url and body must be strings. It follows no redirect.
 * The global fetch takes more CPU time per request, for which every chat in a burst waits.
 */
export const sendModelRequest: typeof fetch = async (url, { method, headers, body, signal } = {}) => {
  const options = { dispatcher, method, headers: headers as Headers, body: body as string, signal };
  const response = await request(url as string, options);
  return new Response(ReadableStream.from(response.body) as BodyInit, {
    status: response.statusCode,
    headers: { 'content-type': String(response.headers['content-type']) },
  });
};
