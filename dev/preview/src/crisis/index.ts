import type { CrisisPorts } from '@wellness/mobile/src/ports/crisis-ports';

export function createPreviewCrisisPorts(): CrisisPorts {
  return {};
}
