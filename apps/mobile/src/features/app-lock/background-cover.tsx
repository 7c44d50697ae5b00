import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../data/services-context';
import { Kite } from '../../ui/kite';
import { useTheme } from '../../ui/theme';
import { useAppLock } from './app-lock-context';

/**
 * Keeps a signed-in account's screens out of the app switcher, with or without a PIN. The system can take its
 * snapshot before React renders, so the native cover is enabled too.
 */
export function BackgroundCover() {
  const { appSwitcherCover } = useServices();
  const { isInForeground } = useAppLock();
  const { colors } = useTheme();

  useEffect(() => {
    // Android rejects while it has no activity. The next return to the foreground tries again.
    if (isInForeground) appSwitcherCover.enableCover().catch(() => undefined);
  }, [appSwitcherCover, isInForeground]);

  if (isInForeground) return null;
  return (
    <View
      testID="background-cover"
      style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.background }]}
    >
      <Kite size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
