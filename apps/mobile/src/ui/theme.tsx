import type { Script } from '@wellness/domain';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { colorsByScheme, type Colors, type ColorScheme } from './colors';
import { ReduceMotionProvider } from './reduce-motion';

const LARGE_TEXT_THRESHOLD = 1.3;

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  script: Script;
  /** The app's own text size setting. */
  textScale: number;
  /** textScale multiplied by the system font scale. */
  fontScale: number;
  /** True when fontScale is above 130%. Grids and side-by-side layouts then become one column. */
  isLargeText: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  script: Script;
  textScale?: number;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, script, textScale = 1, children }: ThemeProviderProps) {
  const fontScale = useWindowDimensions().fontScale * textScale;
  const theme = useMemo(
    () => ({
      colorScheme,
      colors: colorsByScheme[colorScheme],
      script,
      textScale,
      fontScale,
      isLargeText: fontScale > LARGE_TEXT_THRESHOLD,
    }),
    [colorScheme, script, textScale, fontScale],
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

/** Forces colorScheme on a subtree. An undefined colorScheme keeps the inherited one. */
export function ThemeOverride({
  colorScheme,
  children,
}: {
  colorScheme: ColorScheme | undefined;
  children: ReactNode;
}) {
  const parentTheme = useTheme();
  const theme = useMemo(
    () => (colorScheme ? { ...parentTheme, colorScheme, colors: colorsByScheme[colorScheme] } : parentTheme),
    [parentTheme, colorScheme],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
