import type { Script } from '@wellness/domain';

export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';
type FontRole = FontWeight | 'display';

export interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

const BODY_FONT_SIZE = 16;

const FONT_ROLE_BY_VARIANT = {
  numeral: 'display',
  displayLarge: 'display',
  display: 'display',
  title: 'display',
  heading: 'display',
  body: 'regular',
  bodyStrong: 'semibold',
  button: 'bold',
  label: 'semibold',
  bodySmall: 'regular',
  caption: 'medium',
} satisfies Record<string, FontRole>;

export type TextVariant = keyof typeof FONT_ROLE_BY_VARIANT;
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

/**
 * Text up to body size is multiplied by fontScale. Larger text gains as many points as body text, as in iOS Dynamic
 * Type, so the sizes keep their order. maxScale limits the resulting multiplier.
 */
export function getTypeStyle(variant: TextVariant, script: Script, fontScale: number, maxScale = Infinity): TypeStyle {
  const [fontSize, lineHeight] = SCALE_BY_SCRIPT[script][variant];
  const addedSize = Math.min(fontSize, BODY_FONT_SIZE) * (fontScale - 1);
  const multiplier = Math.min((fontSize + addedSize) / fontSize, maxScale);
  return {
    fontFamily: FONT_FAMILIES[variant === 'numeral' ? 'latin' : script][FONT_ROLE_BY_VARIANT[variant]],
    fontSize: Math.round(fontSize * multiplier),
    lineHeight: Math.round(lineHeight * multiplier),
  };
}

/** Noto Sans Kannada has regular Latin letters in every weight, so they are set in the same weight of Figtree. */
export function getLatinStyleInKannada(kannadaStyle: TypeStyle): TypeStyle {
  return { ...kannadaStyle, fontFamily: kannadaStyle.fontFamily.replace('NotoSansKannada', 'Figtree') };
}

/** A phone shapes text for its own languages, and Eczar forms no conjuncts when shaped as Marathi. */
export function getStyleForMarathiDevice(style: TypeStyle): TypeStyle {
  const { display, bold } = FONT_FAMILIES.devanagari;
  return style.fontFamily === display ? { ...style, fontFamily: bold } : style;
}
