import { useIsFocused } from 'expo-router';
import { use, useEffect, useState, type PropsWithChildren } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useOptionalAccount } from '../../data/services-context';
import { ContentHiddenContext } from '../../ui/screen-visibility';
import { useHardwareBack } from '../../ui/use-hardware-back';
import { useAppLock } from './app-lock-context';
import { LockScreen } from './lock-screen';
import { PinSetup } from './pin-setup';
import { ResetRequestScreen } from './reset-request-screen';

const exitApp = () => BackHandler.exitApp();

function LockOverlay() {
  const { overlay, setIsPinOffered } = useAppLock();
  const closeOffer = () => setIsPinOffered(false);

  // Neither the back button nor an open keyboard may act on the hidden screens.
  useHardwareBack(exitApp);
  useEffect(() => void KeyboardController.dismiss(), []);

  return (
    <View style={StyleSheet.absoluteFill}>
      {overlay === 'lock' && <LockScreen />}
      {overlay === 'reset_request' && <ResetRequestScreen />}
      {overlay === 'pin_offer' && <PinSetup onDone={closeOffer} onSkip={closeOffer} />}
    </View>
  );
}

/** Mounts children only once the gate is open, so a link followed while locked renders and runs nothing private. */
export function DeferredScreen({ children }: PropsWithChildren) {
  const isContentHidden = use(ContentHiddenContext);
  const [isMounted, setIsMounted] = useState(!isContentHidden);
  if (!isContentHidden && !isMounted) setIsMounted(true);
  return isMounted ? children : null;
}

/** Hides children without unmounting them, so a draft, a running timer or a photo being picked survives the lock. */
export function AppLockGate({ children }: PropsWithChildren) {
  const hasAccount = useOptionalAccount() !== null;
  const isHidden = useAppLock().overlay !== null && hasAccount;
  // Each route group on the root stack has a gate. Only the one on top shows the overlay.
  const isFocused = useIsFocused();

  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={isHidden} style={[styles.fill, isHidden && styles.hidden]}>
        <ContentHiddenContext value={isHidden}>{children}</ContentHiddenContext>
      </View>
      {isHidden && isFocused && <LockOverlay />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // display: 'none' would destroy the native views, and with them the editor's web view and scroll positions.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
