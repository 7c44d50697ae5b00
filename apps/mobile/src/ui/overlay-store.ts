import type { Language } from '@wellness/domain';
import { create } from 'zustand';
import type { ColorScheme } from './colors';

interface OverlayState {
  helpButtonWidth: number;
  /** The color scheme that the focused screen forces, if any. */
  screenColorScheme: ColorScheme | undefined;
  /** The language that the focused screen forces, if any. */
  screenLanguage: Language | undefined;
  /** The height of the focused screen's tab bar or bottom inset. */
  bottomOffset: number;
  footerHeight: number;
  /** The height of the banner below the header row, which every HeaderRow leaves free. */
  bannerHeight: number;
  isAppLocked: boolean;
}

/** State shared by the focused screen and the root overlays: the help button, banners and toasts. */
export const useOverlayStore = create<OverlayState>(() => ({
  helpButtonWidth: 0,
  screenColorScheme: undefined,
  screenLanguage: undefined,
  bottomOffset: 0,
  footerHeight: 0,
  bannerHeight: 0,
  isAppLocked: false,
}));
