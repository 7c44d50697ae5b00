import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppFrame, MAX_FRAME_WIDTH } from './app-frame';
import { HelpButton } from './help-button';
import { IconButton } from './icon-button';
import { SheetHandle } from './sheet-handle';
import { useTheme } from './theme';
import { layout, radii, shadows, spacing } from './tokens';
import { useSheetMotion } from './use-sheet-motion';

/** A modal with the scrim, the help button, and a panel that slides in above the keyboard. */
export function SheetPanel({ title, onClose, children }: { title: string; onClose: () => void; children?: ReactNode }) {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { fadeStyle, slideStyle, dragGesture, dismissSheet } = useSheetMotion(onClose);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={dismissSheet}>
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View style={[styles.fill, { backgroundColor: colors.scrim }, fadeStyle]}>
          <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
            <Pressable
              testID="scrim"
              aria-hidden
              accessible={false}
              tabIndex={-1}
              onPress={dismissSheet}
              style={[styles.scrim, { minHeight: insets.top + layout.headerHeight + spacing.sm }]}
            />
            <Animated.View
              onAccessibilityEscape={dismissSheet}
              style={[styles.panel, { backgroundColor: colors.surfaceRaised }, slideStyle]}
            >
              <SheetHandle dragGesture={dragGesture} />
              <IconButton
                variant="plain"
                icon={XIcon}
                label={t('dismiss')}
                onPress={dismissSheet}
                style={styles.closeButton}
              />
              {children}
            </Animated.View>
          </KeyboardAvoidingView>
        </Animated.View>
        <AppFrame isOverlay>
          <HelpButton />
        </AppFrame>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  scrim: { flexGrow: 1, outlineWidth: 0, outlineStyle: 'solid' },
  panel: {
    ...shadows.overlay,
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_FRAME_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  closeButton: { position: 'absolute', top: spacing.xs, right: spacing.sm, zIndex: 1 },
});
