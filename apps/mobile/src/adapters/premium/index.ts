import type { PremiumPorts } from '../../ports/premium-ports';
import { createNativeBilling } from './native-billing';

export function createNativePremiumPorts(): PremiumPorts {
  return { billing: createNativeBilling() };
}
