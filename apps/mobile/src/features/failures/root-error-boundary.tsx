import { isLanguage, SCRIPT_BY_LANGUAGE, type Language } from '@wellness/domain';
import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useServices } from '../../data/services-context';
import { loadLanguage } from '../../i18n/create-i18n';
import { useAppliedThemeStore } from '../../ui/applied-theme-store';
import { useAppFonts } from '../../ui/fonts';
import { ThemeProvider } from '../../ui/theme';
import { CrashScreen } from './crash-screen';

/** Keeps the locale that the root layout applied. If it failed before applying one, uses the device's language. */
function useLanguageWithoutStorage(): Language {
  const { i18n } = useTranslation();
  const { deviceSystem, loadTranslations } = useServices();
  const { languageCode } = deviceSystem.getLocale();
  const [language, appliedCountryCode] = i18n.language.split('-');

  useEffect(() => {
    if (appliedCountryCode !== undefined || languageCode === language || !isLanguage(languageCode)) return;
    void loadLanguage(i18n, languageCode, loadTranslations).then(() => i18n.changeLanguage(languageCode));
  }, [i18n, language, languageCode, appliedCountryCode, loadTranslations]);

  return isLanguage(language) ? language : 'en';
}

/** Replaces the root layout. Storage may be what failed, so it keeps the theme that was last applied, if any. */
export function RootErrorBoundary({ retry }: ErrorBoundaryProps) {
  const script = SCRIPT_BY_LANGUAGE[useLanguageWithoutStorage()];
  const areFontsLoaded = useAppFonts(script);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appliedTheme = useAppliedThemeStore();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  if (!areFontsLoaded) return null;
  return (
    <ThemeProvider colorScheme={systemColorScheme} {...appliedTheme} script={script}>
      <SafeAreaProvider>
        <CrashScreen onRetry={() => void retry()} />
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
