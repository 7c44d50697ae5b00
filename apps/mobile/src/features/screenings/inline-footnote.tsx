import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

/** Two caption lines in any script, plus the gap above them. */
const MIN_AVAILABLE_HEIGHT = 56;

/** The compact layout's footnote. It uses only unused height, so it never moves an answer out of view. */
export function InlineFootnote() {
  const { t } = useTranslation('screenings');
  const { isLargeText } = useTheme();
  const [availableHeight, setAvailableHeight] = useState(0);
  return (
    <View style={styles.container} onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}>
      {!isLargeText && availableHeight >= MIN_AVAILABLE_HEIGHT && (
        <View style={styles.footnote}>
          <Text variant="caption" color="textSecondary" align="center">
            {t('question.footnote')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  footnote: { position: 'absolute', top: spacing.lg, left: 0, right: 0 },
});
