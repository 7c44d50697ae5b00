import type { HealthPorts } from '../../ports/health-ports';

export function createNativeHealthPorts(): HealthPorts {
  return {};
}
