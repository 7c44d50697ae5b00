import type { PremiumPorts } from '../../src/ports/premium-ports';

export function createFakePremiumPorts() {
  return {} satisfies PremiumPorts;
}
