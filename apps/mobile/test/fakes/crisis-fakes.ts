import type { CrisisPorts } from '../../src/ports/crisis-ports';

export function createFakeCrisisPorts() {
  return {} satisfies CrisisPorts;
}
