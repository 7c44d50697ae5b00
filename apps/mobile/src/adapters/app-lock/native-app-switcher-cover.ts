import { randomUUID } from 'expo-crypto';
import {
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { AppSwitcherCover } from '../../ports/app-lock-ports';

const MAX_BLUR_INTENSITY = 1;

export const nativeAppSwitcherCover: AppSwitcherCover = {
  async enableCover() {
    // The library skips a key that it has seen, but a recreated activity needs FLAG_SECURE again.
    if (Platform.OS === 'android') return preventScreenCaptureAsync(randomUUID());
    // Enabling adds an observer each time, so the previous one is removed first.
    await disableAppSwitcherProtectionAsync();
    await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  },
};
