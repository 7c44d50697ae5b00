import type { Mood, TimeOfDay } from '@wellness/domain';

export type ColorScheme = 'light' | 'dark';
export type HexColor = `#${string}`;

const lightColors = {
  background: '#FBF3E4',
  surface: '#F3E6CF',
  surfaceRaised: '#FFFBF2',
  textPrimary: '#1C2B2D',
  textSecondary: '#535D5A',
  border: '#E3D4B8',
  /** Equals border over background, and stays visible over any other surface. */
  divider: '#9B773440',
  borderStrong: '#827B69',
  primary: '#14474A',
  primaryPressed: '#0C3234',
  onPrimary: '#FFF8EA',
  accent: '#F8B630',
  onAccent: '#1C2B2D',
  accentContainer: '#FCE3A4',
  link: '#14605C',
  help: '#922F1C',
  helpContainer: '#FFE6DA',
  call: '#17624F',
  onCall: '#FFF8EA',
  crisisBackground: '#E3EFE2',
  success: '#1B6650',
  successContainer: '#D5EADA',
  error: '#A62B24',
  errorContainer: '#FCDFD7',
  inverseSurface: '#1C2B2D',
  onInverseSurface: '#FFF8EA',
  skeleton: '#EBDDC3',
  focusRing: '#14605C',
  scrim: '#0C3234A6',
  overlay: '#1C2B2D14',
  caret: '#E8603C',
  breathing: '#B5E0D2',
  grounding: '#E3E3A8',
  cbt: '#F9C6C4',
  study: '#FBD680',
  relaxation: '#BCCDF0',
} as const;

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, HexColor>;

/** A theme color by name, or a fixed color. */
export type Color = ColorName | HexColor;

const darkColors: Colors = {
  background: '#0F1D26',
  surface: '#192C37',
  surfaceRaised: '#223945',
  textPrimary: '#F8EEDC',
  textSecondary: '#AFBDBE',
  border: '#2B424E',
  divider: '#7FB1C640',
  borderStrong: '#7A9099',
  primary: '#F8BE4A',
  primaryPressed: '#DDA22E',
  onPrimary: '#1C2B2D',
  accent: '#F8BE4A',
  onAccent: '#1C2B2D',
  accentContainer: '#4A382C',
  link: '#8FD8C6',
  help: '#FFCDB9',
  helpContainer: '#48292A',
  call: '#9BDDC2',
  onCall: '#0F2A26',
  crisisBackground: '#10282A',
  success: '#9BDDC2',
  successContainer: '#173E3A',
  error: '#FFAC9C',
  errorContainer: '#48252A',
  inverseSurface: '#F8EEDC',
  onInverseSurface: '#1C2B2D',
  skeleton: '#243945',
  focusRing: '#8FD8C6',
  scrim: '#03090DB3',
  overlay: '#F8EEDC14',
  caret: '#F8BE4A',
  breathing: '#2A5C58',
  grounding: '#48572F',
  cbt: '#694150',
  study: '#66502A',
  relaxation: '#3D4C7E',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** The exercise category colors, which also tint cards, avatars and icon containers. */
export const TINTS = ['breathing', 'grounding', 'cbt', 'study', 'relaxation'] as const;
export type Tint = (typeof TINTS)[number];

interface MoodColors {
  highlight: HexColor;
  fill: HexColor;
  stroke: HexColor;
  container: Record<ColorScheme, HexColor>;
}

export const moodColors: Record<Mood, MoodColors> = {
  happy: { highlight: '#FFD152', fill: '#F8AE24', stroke: '#B26C00', container: { light: '#FDEBB4', dark: '#3D3820' } },
  calm: { highlight: '#93D9C3', fill: '#54B5A0', stroke: '#2B8A7B', container: { light: '#D2EDE0', dark: '#173E3C' } },
  grateful: {
    highlight: '#FBB3BD',
    fill: '#EE819B',
    stroke: '#C9527A',
    container: { light: '#FCDDDF', dark: '#422B39' },
  },
  okay: { highlight: '#D3DB84', fill: '#ADBC55', stroke: '#728426', container: { light: '#E9EDC2', dark: '#2F3B25' } },
  tired: { highlight: '#C5B9E4', fill: '#9B8DC9', stroke: '#6F60A6', container: { light: '#E5DFF1', dark: '#2E2E4C' } },
  anxious: {
    highlight: '#FFB77A',
    fill: '#F58B45',
    stroke: '#CB5F1C',
    container: { light: '#FEDFC2', dark: '#443024' },
  },
  sad: { highlight: '#9CC6F2', fill: '#5F97DC', stroke: '#3A6BB5', container: { light: '#D8E7F7', dark: '#1C3452' } },
  angry: { highlight: '#F8866A', fill: '#E24E3B', stroke: '#AE2C26', container: { light: '#FCD8CB', dark: '#462628' } },
};

/** Paper keeps these colors in both color schemes. */
export const paperColors = {
  lined: '#FFFAEE',
  dotted: '#FBF6EA',
  plain: '#FFFDF7',
  kraft: '#D9B98C',
  ruleLine: '#CFDAD6',
  marginLine: '#F0A898',
  text: '#24365E',
  textSecondary: '#4F4536',
  stickyNote: '#FFE082',
  readerBackground: '#12383B',
} as const;

export const sceneColors = {
  morning: { skyGradient: ['#BFE0DC', '#FBE7C4', '#FFCE96', '#FBA981'], text: '#1C2B2D' },
  afternoon: { skyGradient: ['#8FCBEA', '#B9E1EE', '#E3F1E4', '#FBF0C8'], text: '#1C2B2D' },
  evening: { skyGradient: ['#D7BBDD', '#F8BDB4', '#FBA275', '#F27B55'], text: '#1C2B2D' },
  night: { skyGradient: ['#0C1830', '#172B4C', '#284A68', '#4E7080'], text: '#F8EEDC' },
} as const satisfies Record<TimeOfDay, unknown>;

/** The palette of the illustrations, for artwork that is drawn in code. */
export const artworkColors = {
  coral: '#E8603C',
  marigold: '#F8B630',
  pink: '#F296A6',
  teal: '#2E8578',
  darkGreen: '#14474A',
  cream: '#FFF8EA',
} as const;

function isHexColor(color: Color): color is HexColor {
  return color.startsWith('#');
}

export function resolveColor(color: Color, colors: Colors): HexColor {
  return isHexColor(color) ? color : colors[color];
}
