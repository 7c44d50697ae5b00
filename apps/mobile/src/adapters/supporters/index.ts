import type { SupportersPorts } from '../../ports/supporters-ports';

export function createNativeSupportersPorts(): SupportersPorts {
  return {};
}
