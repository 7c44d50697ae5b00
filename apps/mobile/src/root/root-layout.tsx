import { SCRIPT_BY_LANGUAGE } from '@wellness/domain';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useSessionState } from '../data/services-context';
import { TEXT_SCALE_SETTING, THEME_SETTING } from '../data/values/device-settings';
import { useDeviceValue } from '../data/values/use-stored-value';
import { AppLockProvider } from '../features/app-lock/app-lock-provider';
import { BackgroundCover } from '../features/app-lock/background-cover';
import { UnlockedToastHost } from '../features/app-lock/unlocked-toast-host';
import { AppFrame } from '../ui/app-frame';
import { useAppliedThemeStore } from '../ui/applied-theme-store';
import { useAppFonts } from '../ui/fonts';
import { ThemeProvider } from '../ui/theme';
import { AccountEffects } from './account-effects';
import { RootHelpButton } from './root-help-button';
import { RootNavigator } from './root-navigator';
import { useAppliedLanguage } from './use-applied-language';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const sessionState = useSessionState();
  const language = useAppliedLanguage();
  const script = SCRIPT_BY_LANGUAGE[language ?? 'en'];
  const areFontsLoaded = useAppFonts(script);
  const [themeSetting] = useDeviceValue(THEME_SETTING);
  const [textScale] = useDeviceValue(TEXT_SCALE_SETTING);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themeSetting === 'system' ? systemColorScheme : themeSetting;
  const isReady = areFontsLoaded && language !== null && sessionState.status !== 'loading';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  useEffect(() => {
    if (isReady) useAppliedThemeStore.setState({ colorScheme, textScale });
  }, [isReady, colorScheme, textScale]);

  if (!isReady) return null;

  return (
    <ThemeProvider colorScheme={colorScheme} script={script} textScale={textScale}>
      <SafeAreaProvider>
        <AppFrame>
          <AppLockProvider>
            <RootNavigator />
            {sessionState.status === 'signed_in' && <AccountEffects key={sessionState.account.id} />}
            <UnlockedToastHost />
            {sessionState.status === 'signed_in' && <BackgroundCover />}
            <RootHelpButton />
          </AppLockProvider>
        </AppFrame>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
