import { useEffect } from 'react';
import { useOverlayStore } from '../../ui/overlay-store';
import { ToastHost } from '../../ui/toast';
import { useAppLock } from './app-lock-context';

/** Work that ends behind the lock, such as a chat reply, shows no toast and is not read aloud. */
export function UnlockedToastHost() {
  const { isLocked } = useAppLock();
  useEffect(() => useOverlayStore.setState({ isAppLocked: isLocked }), [isLocked]);
  return isLocked ? null : <ToastHost />;
}
