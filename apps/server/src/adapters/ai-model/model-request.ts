import { ReadableStream } from 'node:stream/web';
import { request } from 'undici';

/**
 * The part of fetch that the openai client uses for JSON: url and body must be strings. It follows no redirect.
 * The global fetch takes more CPU time per request, for which every chat in a burst waits.
 */
export const sendModelRequest: typeof fetch = async (url, { method, headers, body, signal } = {}) => {
  const response = await request(url as string, { method, headers: headers as Headers, body: body as string, signal });
  return new Response(ReadableStream.from(response.body) as BodyInit, {
    status: response.statusCode,
    headers: { 'content-type': String(response.headers['content-type']) },
  });
};
