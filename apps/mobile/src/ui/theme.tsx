import type { Script } from '@wellness/domain';
import { useLocales } from 'expo-localization';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { colorsByScheme, type Colors, type ColorScheme } from './colors';
import { ReduceMotionProvider } from './reduce-motion';

const LARGE_TEXT_THRESHOLD = 1.3;
const MAX_FONT_SCALE = 2;

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  script: Script;
  /**
   * The system font scale multiplied by the app's own setting. Text components apply it themselves and set
   * allowFontScaling to false: Android scales a line height separately from its font size, which crowds Indic scripts
   * and moves handwriting off its ruled lines.
   */
  fontScale: number;
  /** Multiplies the size of an icon beside text. */
  iconScale: number;
  /** True when fontScale is above 130%. Grids and side-by-side layouts then become one column. */
  isLargeText: boolean;
  /** True when Marathi is one of the phone's languages, whichever language the app shows. */
  isMarathiDevice: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  script: Script;
  /** The app's own text size setting. */
  textScale?: number;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, script, textScale = 1, children }: ThemeProviderProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale * textScale, MAX_FONT_SCALE);
  const isMarathiDevice = useLocales().some(({ languageCode }) => languageCode === 'mr');
  const theme = useMemo(
    () => ({
      colorScheme,
      colors: colorsByScheme[colorScheme],
      script,
      fontScale,
      iconScale: Math.sqrt(fontScale),
      isLargeText: fontScale > LARGE_TEXT_THRESHOLD,
      isMarathiDevice,
    }),
    [colorScheme, script, fontScale, isMarathiDevice],
  );
  return (
    <ThemeContext value={theme}>
      <ReduceMotionProvider>{children}</ReduceMotionProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (theme === null) throw new Error('useTheme requires a ThemeProvider ancestor');
  return theme;
}

interface ThemeOverrideProps {
  colorScheme?: ColorScheme;
  script?: Script;
  children: ReactNode;
}

/** Forces colorScheme or script on a subtree. An undefined value keeps the inherited one. */
export function ThemeOverride({ colorScheme, script, children }: ThemeOverrideProps) {
  const parentTheme = useTheme();
  const theme = useMemo(
    () => ({
      ...parentTheme,
      ...(colorScheme && { colorScheme, colors: colorsByScheme[colorScheme] }),
      ...(script && { script }),
    }),
    [parentTheme, colorScheme, script],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
