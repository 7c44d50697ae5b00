import type { PurchaseVerifier } from '@wellness/server/src/ports/purchase-verifier.ts';
import type { FakeOptions } from './fake-options.ts';

export function createFakePurchaseVerifier(_options: FakeOptions): PurchaseVerifier {
  return {};
}
