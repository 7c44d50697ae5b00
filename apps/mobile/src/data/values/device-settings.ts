import type { Language } from '@wellness/domain';
import { defineValue } from './value-store';

export type ThemeSetting = 'system' | 'light' | 'dark';

/** Null until the user chooses; the device's language then applies. */
export const LANGUAGE_SETTING = defineValue<Language | null>('language', null);
export const THEME_SETTING = defineValue<ThemeSetting>('theme', 'system');
/** Multiplies the system font scale. */
export const TEXT_SCALE_SETTING = defineValue<number>('textScale', 1);
