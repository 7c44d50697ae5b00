import type { PremiumPorts } from '@wellness/mobile/src/ports/premium-ports';

export function createPreviewPremiumPorts(): PremiumPorts {
  return {};
}
