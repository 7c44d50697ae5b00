import { Stack } from 'expo-router';
import { useOptionalAccount } from '../data/services-context';
import { AppLockGate, DeferredScreen } from '../features/app-lock/app-lock-gate';
import { useStackOptions } from './use-stack-options';

export function PublicLayout() {
  return <Stack screenOptions={useStackOptions()} />;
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
