import { isLanguage, SCRIPT_BY_LANGUAGE } from '@wellness/domain';
import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useAppFonts } from '../../ui/fonts';
import { ThemeProvider } from '../../ui/theme';
import { CrashScreen } from './crash-screen';

/** Replaces the root layout. Storage may be what failed, so the theme follows the system and not the stored setting. */
export function RootErrorBoundary({ retry }: ErrorBoundaryProps) {
  const [language] = useTranslation().i18n.language.split('-');
  const script = SCRIPT_BY_LANGUAGE[isLanguage(language) ? language : 'en'];
  const areFontsLoaded = useAppFonts(script);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  if (!areFontsLoaded) return null;
  return (
    <ThemeProvider colorScheme={colorScheme} script={script}>
      <SafeAreaProvider>
        <CrashScreen onRetry={() => void retry()} />
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
