import type { CrisisPorts } from '../../ports/crisis-ports';

export function createNativeCrisisPorts(): CrisisPorts {
  return {};
}
