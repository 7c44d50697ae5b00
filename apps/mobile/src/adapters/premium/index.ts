import type { PremiumPorts } from '../../ports/premium-ports';

export function createNativePremiumPorts(): PremiumPorts {
  return {};
}
