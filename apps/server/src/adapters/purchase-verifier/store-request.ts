import { isProductId, SECOND_MS, type ProductId } from '@wellness/domain';
import { AppError } from '../../app-error.ts';

export const STORE_REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

export function throwStoreUnavailable(cause: unknown): never {
  throw new AppError('store_unavailable', 'The store gave no usable response', { cause });
}

/** Resolves to a 2xx response. Sends a POST when body is given. */
export async function sendStoreRequest(url: URL, bearerToken: string, body?: object): Promise<Response> {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { authorization: `Bearer ${bearerToken}`, 'content-type': 'application/json' },
    body: body && JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(STORE_REQUEST_TIMEOUT_MS),
  }).catch(throwStoreUnavailable);
  if (response.ok) return response;

  await response.body?.cancel();
  const code = UNKNOWN_PURCHASE_STATUSES.includes(response.status) ? 'purchase_invalid' : 'store_unavailable';
  throw new AppError(code, `The store responded with status=${response.status}`);
}

export function requireProductId(productId: string): ProductId {
  if (!isProductId(productId)) throw new AppError('purchase_invalid', `Unknown productId=${productId}`);
  return productId;
}
