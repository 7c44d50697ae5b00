import type { HealthPorts } from '../../src/ports/health-ports';

export function createFakeHealthPorts() {
  return {} satisfies HealthPorts;
}
