import { create } from 'zustand';
import type { ColorScheme } from './colors';

/** The settings that the root layout last rendered with, or null before it has. They outlive a crash. */
export const useAppliedThemeStore = create<{ colorScheme: ColorScheme; textScale: number } | null>(() => null);
