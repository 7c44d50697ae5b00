import type { ApiInput, ApiResponse, ApiRoute, DeviceSession, ErrorBody } from '@wellness/domain';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { decodeJwt } from 'jose';
import { ACCESS_TOKEN } from '../../src/features/auth/device-sessions.ts';
import type { ServerContext } from '../../src/server-context.ts';

interface RequestInput {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
}

export function buildInjectOptions(route: string, { params = {}, query = {}, body }: RequestInput) {
  const [method, pattern] = route.split(' ') as [InjectOptions['method'], string];
  const url = pattern.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(String(params[name])));
  const definedQuery = Object.fromEntries(Object.entries(query).filter(([, value]) => value !== undefined));
  return { method, url, query: definedQuery, body };
}

export function createTestClient(app: FastifyInstance, getAccessToken?: () => string | Promise<string>) {
  async function injectRequest(options: InjectOptions) {
    const headers = getAccessToken ? { authorization: `Bearer ${await getAccessToken()}` } : {};
    return app.inject({ ...options, headers: { ...headers, ...options.headers } });
  }

  /** Resolves to the response body, or rejects with an Error that has code and status. */
  async function sendRequest<Route extends ApiRoute>(route: Route, input?: ApiInput<Route>) {
    const response = await injectRequest(buildInjectOptions(route, input ?? {}));
    if (response.statusCode >= 400) {
      const { code, message } = response.json<ErrorBody>();
      throw Object.assign(new Error(`${route}: ${code}: ${message}`), { code, status: response.statusCode });
    }
    return (response.body === '' ? undefined : response.json()) as ApiResponse<Route>;
  }

  function submitForm(url: string, fields: Record<string, string>) {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    return injectRequest({ method: 'POST', url, headers, body: new URLSearchParams(fields).toString() });
  }

  return { request: sendRequest, inject: injectRequest, submitForm };
}

/** Signs a new access token for each request, so the client still works after the clock advances. */
export function createSignedInClient(app: FastifyInstance, context: ServerContext, session: DeviceSession) {
  const { sessionId } = decodeJwt<{ sessionId: string }>(session.tokens.accessToken);
  const claims = { sessionId, issuedAtMs: context.clock.getCurrentTime().getTime() };
  const client = createTestClient(app, () => context.tokenSigner.signToken(ACCESS_TOKEN, claims));
  return { ...client, ...session, userId: session.account.id, sessionId };
}

export type SignedInClient = ReturnType<typeof createSignedInClient>;
