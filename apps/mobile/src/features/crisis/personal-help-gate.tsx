import { Redirect } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useCanShowPersonalHelp } from './use-personal-help';

/** Wraps each screen under /help that shows the user's own data. */
export function PersonalHelpGate({ children }: PropsWithChildren) {
  return useCanShowPersonalHelp() ? children : <Redirect href="/help" />;
}
