import { request } from 'node:http';

/** A Buffer is sent as binary, a string as JSON text, and anything else is serialized as JSON. */
export type RequestBody = object | string;

/**
 * route is a method and a path. Resolves to the parsed JSON, or else the bytes, of the response. Unless the status is
 * 2xx, rejects with an Error that has status and code. fetch would use more CPU than the server that a benchmark loads.
 */
export function sendHttpRequest<Result = unknown>(baseUrl: string, route: string, body?: RequestBody, headers = {}) {
  const [method, path] = route.split(' ');
  const isBinary = Buffer.isBuffer(body);
  const bodyHeaders = body && { 'content-type': isBinary ? 'application/octet-stream' : 'application/json' };

  return new Promise<Result>((resolve, reject) => {
    request(`${baseUrl}${path}`, { method, headers: { ...bodyHeaders, ...headers } }, (response) => {
      const chunks: Buffer[] = [];
      response.on('data', (chunk) => chunks.push(chunk)).on('error', reject);
      response.on('end', () => {
        const { statusCode: status = 0 } = response;
        const bytes = Buffer.concat(chunks);
        const isJson = response.headers['content-type']?.startsWith('application/json');
        const result = isJson ? JSON.parse(bytes.toString()) : bytes;
        if (status < 300) return resolve(result);
        reject(
          Object.assign(new Error(`${route} failed with status=${status}: ${bytes}`), { status, code: result.code }),
        );
      });
    })
      .on('error', reject)
      .end(isBinary || typeof body === 'string' ? body : JSON.stringify(body));
  });
}
