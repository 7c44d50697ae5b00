import type { Script } from '@wellness/domain';
import { loadAsync } from 'expo-font';
import { useEffect } from 'react';
import { create } from 'zustand';
import { FONT_ASSETS_BY_SCRIPT } from './font-assets';

const useFontStore = create(() => ({ areInitialFontsLoaded: false, areAllFontsLoaded: false }));

// allSettled: a font that fails to load falls back to the system font and must not block the app.
async function loadFonts(script: Script): Promise<void> {
  await Promise.allSettled([loadAsync({ ...FONT_ASSETS_BY_SCRIPT.latin, ...FONT_ASSETS_BY_SCRIPT[script] })]);
  useFontStore.setState({ areInitialFontsLoaded: true });
  await Promise.allSettled(Object.values(FONT_ASSETS_BY_SCRIPT).map((assets) => loadAsync(assets)));
  useFontStore.setState({ areAllFontsLoaded: true });
}

/** Returns true once the fonts of Latin and the first script are loaded. The other scripts load afterwards. */
export function useAppFonts(script: Script): boolean {
  useEffect(() => {
    void loadFonts(script);
  }, [script]);
  return useFontStore((state) => state.areInitialFontsLoaded);
}

export function useAreAllFontsLoaded(): boolean {
  return useFontStore((state) => state.areAllFontsLoaded);
}
