import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContentColumn } from '../../ui/layout';
import { useOverlayStore } from '../../ui/overlay-store';
import { ThemeOverride } from '../../ui/theme';
import { layout, spacing } from '../../ui/tokens';
import { useAppLock } from '../app-lock/app-lock-context';
import { AlertBanner } from '../contacts/alert-banner';
import { CrisisBanner } from './crisis-banner';
import { clearCrisisState, useCrisisStore } from './crisis-store';
import { useCanShowAlerts } from './use-personal-help';

/** Shows banners below the header of whichever screen is open. It unmounts at sign-out. */
export function CrisisBannerHost() {
  const bannerMatch = useCrisisStore((state) => state.bannerMatch);
  const screenColorScheme = useOverlayStore((state) => state.screenColorScheme);
  const canShowAlerts = useCanShowAlerts();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const isContentHidden = useAppLock().overlay !== null;

  useEffect(() => clearCrisisState, []);

  if (pathname.startsWith('/help') || isContentHidden) return null;
  return (
    <View style={[styles.host, { top: insets.top + layout.headerHeight + spacing.xs }]}>
      <ThemeOverride colorScheme={screenColorScheme}>
        <ContentColumn style={styles.banners}>
          {bannerMatch && <CrisisBanner match={bannerMatch} />}
          {canShowAlerts && pathname !== '/alert-history' && <AlertBanner />}
        </ContentColumn>
      </ThemeOverride>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: 0, right: 0, maxHeight: '70%', pointerEvents: 'box-none' },
  banners: { flexShrink: 1, gap: spacing.sm, pointerEvents: 'box-none' },
});
