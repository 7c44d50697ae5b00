import type { Environment } from '../../config/environment.ts';
import type { PurchaseVerifier } from '../../ports/purchase-verifier.ts';

export function createPurchaseVerifier(_environment: Environment): PurchaseVerifier {
  return {};
}
