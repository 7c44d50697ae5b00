import type { PropsWithChildren } from 'react';

export function AppLockProvider({ children }: PropsWithChildren) {
  return children;
}
