import type { HealthPorts } from '@wellness/mobile/src/ports/health-ports';

export function createPreviewHealthPorts(): HealthPorts {
  return {};
}
