import { SECOND_MS, type ErrorBody } from '@wellness/domain';
import type { Fetch } from '../../ports/core-ports';
import { ApiError } from './api-error';

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;

export interface HttpRequest {
  method: string;
  path: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  /** Covers the whole exchange, including the response body. */
  timeoutMs?: number;
}

/** Resolves to a 2xx response. Rejects with ApiError in every other case. */
export type Transport = (request: HttpRequest) => Promise<Response>;

async function readApiError(response: Response): Promise<ApiError> {
  // A proxy or a captive portal answers with a body that is not an ErrorBody.
  const { code, message } = (await response.json().catch(() => ({}))) as Partial<ErrorBody>;
  return new ApiError(code ?? 'service_unavailable', message ?? `Unexpected response, status=${response.status}`);
}

export function createTransport(baseUrl: string, fetch: Fetch): Transport {
  return async ({ method, path, headers, body, timeoutMs = DEFAULT_TIMEOUT_MS }) => {
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await fetch(baseUrl + path, { method, headers, body, signal }).catch(() => {
      throw new ApiError('network_unavailable', `No response to a ${method} request`);
    });
    if (!response.ok) throw await readApiError(response);
    return response;
  };
}
