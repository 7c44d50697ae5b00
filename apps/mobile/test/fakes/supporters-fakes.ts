import type { SupportersPorts } from '../../src/ports/supporters-ports';

export function createFakeSupportersPorts() {
  return {} satisfies SupportersPorts;
}
