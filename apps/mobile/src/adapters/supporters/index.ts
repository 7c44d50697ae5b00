import type { SupportersPorts } from '../../ports/supporters-ports';
import { nativeLinkSharer } from './native-link-sharer';

export function createNativeSupportersPorts(): SupportersPorts {
  return { linkSharer: nativeLinkSharer };
}
