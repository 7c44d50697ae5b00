import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createAccessibleName } from '../../ui/accessible-name';
import { Row } from '../../ui/layout';
import { useOverlayStore } from '../../ui/overlay-store';
import { PressableScale } from '../../ui/pressable-scale';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { layout, spacing } from '../../ui/tokens';
import { AboutSheet } from './about-sheet';
import { CompanionMark } from './companion-mark';

/** The header shares its row with the help button. */
const MAX_TEXT_SCALE = 1.2;
/** With less width than this beside the help button, the mark would wrap the title. */
const MIN_WIDTH_FOR_MARK = 230;

/** The permanent AI label. It opens the sheet that explains the companion and deletes its history. */
export function ChatHeader({ status }: { status: 'available' | 'offline' | 'restricted' }) {
  const { t } = useTranslation('chat');
  const { colors, isLargeText } = useTheme();
  const availableWidth = useWindowDimensions().width - useOverlayStore((state) => state.helpButtonWidth);
  const hasMark = !isLargeText && availableWidth >= MIN_WIDTH_FOR_MARK;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <PressableScale
        label={createAccessibleName(t('title'), t(`status.${status}`), t('about.open'))}
        onPress={() => setIsSheetVisible(true)}
        style={[styles.header, hasMark && styles.headerWithMark]}
      >
        {hasMark && <CompanionMark size={layout.headerHeight} />}
        <View style={styles.text}>
          <Text variant="heading" maxScale={MAX_TEXT_SCALE}>
            {t('title')}
          </Text>
          <Row gap="xs">
            <Text variant="caption" color="textSecondary" maxScale={MAX_TEXT_SCALE} style={styles.text}>
              {t(`status.${status}`)}
            </Text>
            <CaretDownIcon size={12} weight="bold" color={colors.textSecondary} />
          </Row>
        </View>
      </PressableScale>
      {isSheetVisible && <AboutSheet onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
    minHeight: layout.headerHeight,
  },
  headerWithMark: { marginLeft: -spacing.xs },
  text: { flexShrink: 1 },
});
