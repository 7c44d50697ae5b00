import type { Script } from '@wellness/domain';

export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';
type FontRole = FontWeight | 'display';

export interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

const MAX_FONT_SCALE = 2;

/** Large variants have a lower maxScale, as in the non-linear font scaling of iOS and Android. */
export const TEXT_VARIANTS = {
  numeral: { fontRole: 'display', maxScale: 1.2 },
  displayLarge: { fontRole: 'display', maxScale: 1.4 },
  display: { fontRole: 'display', maxScale: 1.5 },
  title: { fontRole: 'display', maxScale: 1.7 },
  heading: { fontRole: 'display', maxScale: 1.9 },
  body: { fontRole: 'regular', maxScale: MAX_FONT_SCALE },
  bodyStrong: { fontRole: 'semibold', maxScale: MAX_FONT_SCALE },
  button: { fontRole: 'bold', maxScale: MAX_FONT_SCALE },
  label: { fontRole: 'semibold', maxScale: MAX_FONT_SCALE },
  bodySmall: { fontRole: 'regular', maxScale: MAX_FONT_SCALE },
  caption: { fontRole: 'medium', maxScale: MAX_FONT_SCALE },
} satisfies Record<string, { fontRole: FontRole; maxScale: number }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
type TypeScale = Record<TextVariant, [fontSize: number, lineHeight: number]>;

const LATIN_SCALE: TypeScale = {
  numeral: [58, 66],
  displayLarge: [36, 40],
  display: [28, 34],
  title: [22, 28],
  heading: [18, 24],
  body: [16, 23],
  bodyStrong: [16, 22],
  button: [17, 22],
  label: [14, 19],
  bodySmall: [14, 19],
  caption: [12, 16],
};

const DEVANAGARI_SCALE: TypeScale = {
  numeral: [58, 66],
  displayLarge: [36, 51],
  display: [28, 40],
  title: [22, 31],
  heading: [18, 26],
  body: [16, 25],
  bodyStrong: [16, 25],
  button: [17, 26],
  label: [14, 22],
  bodySmall: [14, 22],
  caption: [12, 19],
};

const TELUGU_SCALE: TypeScale = {
  numeral: [58, 66],
  displayLarge: [32, 49],
  display: [25, 38],
  title: [19, 29],
  heading: [17, 26],
  body: [16, 26],
  bodyStrong: [16, 26],
  button: [17, 28],
  label: [14, 23],
  bodySmall: [14, 23],
  caption: [12, 20],
};

const SCALE_BY_SCRIPT: Record<Script, TypeScale> = {
  latin: LATIN_SCALE,
  devanagari: DEVANAGARI_SCALE,
  tamil: { ...DEVANAGARI_SCALE, displayLarge: [29, 41], display: [22, 31], title: [18, 26], heading: [17, 24] },
  telugu: TELUGU_SCALE,
  kannada: TELUGU_SCALE,
  bengali: { ...DEVANAGARI_SCALE, displayLarge: [33, 47], display: [26, 37], title: [20, 29], heading: [17, 24] },
};

function createFontFamilies(family: string, display = `${family}_700Bold`): Record<FontRole, string> {
  return {
    display,
    regular: `${family}_400Regular`,
    medium: `${family}_500Medium`,
    semibold: `${family}_600SemiBold`,
    bold: `${family}_700Bold`,
  };
}

export const FONT_FAMILIES: Record<Script, Record<FontRole, string>> = {
  latin: createFontFamilies('Figtree', 'YoungSerif_400Regular'),
  devanagari: createFontFamilies('NotoSansDevanagari', 'Eczar_600SemiBold'),
  tamil: createFontFamilies('NotoSansTamil'),
  telugu: createFontFamilies('NotoSansTelugu'),
  kannada: createFontFamilies('NotoSansKannada'),
  bengali: createFontFamilies('NotoSansBengali'),
};

/** textScale is the app's own setting. React Native applies the system font scale to the result. */
export function getTypeStyle(variant: TextVariant, script: Script, textScale: number): TypeStyle {
  const { fontRole, maxScale } = TEXT_VARIANTS[variant];
  const [fontSize, lineHeight] = SCALE_BY_SCRIPT[script][variant];
  const scale = Math.min(textScale, maxScale);
  return {
    fontFamily: FONT_FAMILIES[variant === 'numeral' ? 'latin' : script][fontRole],
    fontSize: Math.round(fontSize * scale),
    lineHeight: Math.round(lineHeight * scale),
  };
}

/** Returns the largest system font scale whose product with textScale is at most maxScale. */
export function getMaxFontSizeMultiplier(textScale: number, maxScale = MAX_FONT_SCALE): number {
  return Math.max(1, maxScale / textScale);
}
