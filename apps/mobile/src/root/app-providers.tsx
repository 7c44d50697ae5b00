import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import type { Services } from '../data/services';
import { ServicesContext } from '../data/services-context';
import { createI18n } from '../i18n/create-i18n';
import { useScreenReaderListener } from '../ui/screen-reader';

/** These providers read no storage, so they outlive a failure and the error screen can use them. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [i18n] = useState(createI18n);
  const { networkMonitor, queryClient } = services;

  useScreenReaderListener();
  useEffect(() => networkMonitor.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [networkMonitor]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
