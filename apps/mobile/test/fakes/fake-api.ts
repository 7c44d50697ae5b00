import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '@wellness/domain';
import type { Fetch } from '../../src/ports/core-ports';

export const FAKE_API_URLS = { in: 'https://in.api.test', eu: 'https://eu.api.test', us: 'https://us.api.test' };

interface RecordedRequest {
  /** For example `GET /v1/account`. */
  route: string;
  url: string;
  headers: Record<string, string>;
  body: unknown;
}

/** Returns a Response, or a value to send as JSON. */
type RouteHandler = (request: RecordedRequest) => unknown;

export function createErrorResponse(code: ErrorCode): Response {
  return new Response(JSON.stringify({ code, message: code }), { status: HTTP_STATUS_BY_ERROR_CODE[code] });
}

/** Answers in memory. A route without a handler fails as it does offline. */
export class FakeApi {
  readonly requests: RecordedRequest[] = [];
  private readonly handlerByRoute = new Map<string, RouteHandler>();

  setHandler(route: string, handler: RouteHandler): void {
    this.handlerByRoute.set(route, handler);
  }

  listRequests(route: string): RecordedRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  readonly fetch: Fetch = async (url, { method, headers, body }) => {
    const request = {
      route: `${method} ${new URL(url).pathname}`,
      url,
      headers: (headers ?? {}) as Record<string, string>,
      body: typeof body === 'string' ? (JSON.parse(body) as unknown) : body,
    };
    this.requests.push(request);
    const handler = this.handlerByRoute.get(request.route);
    if (handler === undefined) throw new TypeError('Network request failed');
    const result = await handler(request);
    return result instanceof Response ? result : new Response(JSON.stringify(result));
  };
}
