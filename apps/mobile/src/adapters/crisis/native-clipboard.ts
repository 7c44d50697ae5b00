import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../../ports/crisis-ports';

export const nativeClipboard: Clipboard = {
  async copyText(text) {
    const isCopied = await setStringAsync(text).catch(() => false);
    return isCopied ? 'copied' : 'unavailable';
  },
};
