import { Stack } from 'expo-router';
import { useState } from 'react';
import { useOptionalAccount } from '../data/services-context';
import { AppLockGate, DeferredScreen } from '../features/app-lock/app-lock-gate';
import { ScreenLanguage } from '../i18n/screen-language';
import { useOverlayStore } from '../ui/overlay-store';
import { useStackOptions } from './use-stack-options';

export function StackLayout() {
  return <Stack screenOptions={useStackOptions()} />;
}

/** Keeps the language of the screen that opened it, so a visitor on a link screen can read the helplines. */
export function HelpLayout() {
  const [language] = useState(useOverlayStore((state) => state.screenLanguage));
  if (language === undefined) return <StackLayout />;
  return (
    <ScreenLanguage language={language}>
      <StackLayout />
    </ScreenLanguage>
  );
}

/** The layout of every route group that needs an account. */
export function PrivateLayout() {
  const account = useOptionalAccount();
  const screenOptions = useStackOptions();
  // At sign-out the screens must unmount in the same render, before their hooks read the missing account.
  if (account === null) return null;
  return (
    <AppLockGate>
      <Stack
        screenOptions={screenOptions}
        screenLayout={({ children }) => <DeferredScreen>{children}</DeferredScreen>}
      />
    </AppLockGate>
  );
}
