import type { SessionTokens } from '@wellness/domain';
import { createApiClient } from './api-client';
import { hasErrorCode } from './api-error';
import type { HttpRequest, Transport } from './transport';

interface Dependencies {
  transport: Transport;
  getTokens: () => SessionTokens;
  saveTokens: (tokens: SessionTokens) => Promise<void>;
  /** Receives every error before the caller does. */
  onError: (error: unknown) => void;
}

/** Adds the access token. When it has expired, refreshes it once for all concurrent requests and repeats each. */
export function createAuthenticatedTransport({ transport, getTokens, saveTokens, onError }: Dependencies): Transport {
  const publicClient = createApiClient(transport);
  let pendingRefresh: Promise<void> | null = null;

  function refreshTokens(): Promise<void> {
    pendingRefresh ??= publicClient
      .request('POST /v1/auth/refresh', { body: { refreshToken: getTokens().refreshToken } })
      .then(saveTokens)
      .finally(() => {
        pendingRefresh = null;
      });
    return pendingRefresh;
  }

  function sendWithToken(request: HttpRequest, accessToken: string): Promise<Response> {
    return transport({ ...request, headers: { ...request.headers, authorization: `Bearer ${accessToken}` } });
  }

  async function sendWithRefresh(request: HttpRequest): Promise<Response> {
    const { accessToken } = getTokens();
    try {
      return await sendWithToken(request, accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'access_token_invalid')) throw error;
      if (getTokens().accessToken === accessToken) await refreshTokens();
      return sendWithToken(request, getTokens().accessToken);
    }
  }

  return (request) =>
    sendWithRefresh(request).catch((error: unknown) => {
      onError(error);
      throw error;
    });
}
