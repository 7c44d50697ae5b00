import type { CrisisPorts } from '../../ports/crisis-ports';
import { nativeClipboard } from './native-clipboard';
import { nativeDialer } from './native-dialer';
import { nativeLinkOpener } from './native-link-opener';
import { nativeSmsComposer } from './native-sms-composer';

export function createNativeCrisisPorts(): CrisisPorts {
  return {
    dialer: nativeDialer,
    smsComposer: nativeSmsComposer,
    linkOpener: nativeLinkOpener,
    clipboard: nativeClipboard,
  };
}
