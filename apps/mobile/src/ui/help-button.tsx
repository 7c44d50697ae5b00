import { router } from 'expo-router';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colorsByScheme } from './colors';
import { useOverlayStore } from './overlay-store';
import { PressableScale } from './pressable-scale';
import { Text } from './text';
import { useTheme } from './theme';
import { layout, radii, spacing } from './tokens';

/** Above this scale, the label is taller than the pill. */
const LABEL_MAX_SCALE = 1.5;
/** The window width that each unit of label scale needs, to leave room for the rest of the header row. */
const WINDOW_WIDTH_PER_SCALE = 270;
const BORDER_ALPHA_HEX = '55';

export function openHelp(): void {
  Keyboard.dismiss();
  router.navigate('/help');
}

export function HelpButton({ onPress = openHelp }: { onPress?: () => void }) {
  const { t } = useTranslation('ui');
  const insets = useSafeAreaInsets();
  const { colorScheme, isLargeText } = useTheme();
  const labelMaxScale = Math.min(useWindowDimensions().width / WINDOW_WIDTH_PER_SCALE, LABEL_MAX_SCALE);
  const screenColorScheme = useOverlayStore((state) => state.screenColorScheme);
  const colors = colorsByScheme[screenColorScheme ?? colorScheme];

  return (
    <PressableScale
      label={t('getHelpNow')}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t('getHelpNow')}
      onPress={onPress}
      onLayout={(event) => useOverlayStore.setState({ helpButtonWidth: event.nativeEvent.layout.width })}
      style={[styles.target, { top: insets.top, right: insets.right + layout.helpButton.right }]}
    >
      <View
        style={[styles.pill, { backgroundColor: colors.helpContainer, borderColor: colors.help + BORDER_ALPHA_HEX }]}
      >
        <LifebuoyIcon size={isLargeText ? 24 : 20} weight="bold" color={colors.help} />
        <Text
          variant="label"
          weight="bold"
          color={colors.help}
          maxScale={labelMaxScale}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.label}
        >
          {t('getHelpNow')}
        </Text>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', height: layout.headerHeight, maxWidth: '72%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: layout.helpButton.height,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
