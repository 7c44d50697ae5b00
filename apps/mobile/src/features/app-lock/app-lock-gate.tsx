import type { PropsWithChildren } from 'react';

export function AppLockGate({ children }: PropsWithChildren) {
  return children;
}
