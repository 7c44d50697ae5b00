import type { ApiInput, ApiResponse, ApiRoute } from '@wellness/domain';
import { ApiError } from './api-error';
import type { Transport } from './transport';

/** A route without params, query and body takes no second argument. */
type RequestArguments<Route extends ApiRoute> = keyof ApiInput<Route> extends never ? [] : [input: ApiInput<Route>];

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

export interface ApiClient {
  request<Route extends ApiRoute>(route: Route, ...input: RequestArguments<Route>): Promise<ApiResponse<Route>>;
  /** For streams and binary bodies, which the Api type does not describe. */
  sendRawRequest: Transport;
}

function buildPath(pathPattern: string, { params = {}, query = {} }: RequestParts): string {
  const path = pathPattern.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
  const searchParams = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) searchParams.set(name, String(value));
  }
  const search = searchParams.toString();
  return search === '' ? path : `${path}?${search}`;
}

async function readJsonBody(response: Response): Promise<unknown> {
  try {
    const text = await response.text();
    return text === '' ? undefined : JSON.parse(text);
  } catch {
    throw new ApiError('network_unavailable', 'The response body is incomplete or is not JSON');
  }
}

export function createApiClient(transport: Transport): ApiClient {
  return {
    sendRawRequest: transport,

    async request<Route extends ApiRoute>(route: Route, ...[input]: RequestArguments<Route>) {
      const [method, pathPattern] = route.split(' ') as [string, string];
      const parts = (input ?? {}) as RequestParts;
      const content =
        parts.body === undefined
          ? {}
          : { headers: { 'content-type': 'application/json' }, body: JSON.stringify(parts.body) };
      const response = await transport({ method, path: buildPath(pathPattern, parts), ...content });
      return (await readJsonBody(response)) as ApiResponse<Route>;
    },
  };
}
