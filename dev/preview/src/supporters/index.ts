import type { SupportersPorts } from '@wellness/mobile/src/ports/supporters-ports';

export function createPreviewSupportersPorts(): SupportersPorts {
  return {};
}
