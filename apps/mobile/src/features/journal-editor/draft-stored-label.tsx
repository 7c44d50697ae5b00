import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { paperColors } from '../../ui/colors';
import { useTitleLayout } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

/** Wider than the label in any language, so that it is measured without wrapping. */
const MEASUREMENT_WIDTH = 400;

/** An icon replaces a label that does not fit between Done and the help button. */
export function DraftStoredLabel() {
  const { t } = useTranslation('journal-editor');
  const { colors, colorScheme } = useTheme();
  const label = t('draftStored');
  const { measurementKey, isOverflowing, onSlotLayout, onTitleLayout } = useTitleLayout(label);
  const color = colorScheme === 'dark' ? colors.textSecondary : paperColors.textSecondary;
  return (
    <View onLayout={onSlotLayout} style={[styles.slot, !isOverflowing && styles.clipped]}>
      {isOverflowing ? (
        <View accessible role="img" aria-label={label} style={styles.icon}>
          <CheckCircleIcon size={20} color={color} />
        </View>
      ) : (
        <View style={styles.measurementArea}>
          <Text key={measurementKey} variant="caption" color={color} maxScale={1.5} onLayout={onTitleLayout}>
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, alignItems: 'flex-start' },
  clipped: { overflow: 'hidden' },
  icon: { marginLeft: -spacing.xs },
  measurementArea: { width: MEASUREMENT_WIDTH, alignItems: 'flex-start' },
});
