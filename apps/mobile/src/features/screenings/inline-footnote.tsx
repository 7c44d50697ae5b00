import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

/** The compact layout's footnote. It uses only unused height, so it never moves an answer out of view. */
export function InlineFootnote() {
  const { t } = useTranslation('screenings');
  const [availableHeight, setAvailableHeight] = useState(0);
  const [footnoteHeight, setFootnoteHeight] = useState(Infinity);
  const isHidden = footnoteHeight > availableHeight;
  return (
    <View style={styles.container}>
      <View style={styles.availableArea} onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}>
        <View
          aria-hidden={isHidden}
          style={[styles.footnote, isHidden && styles.hidden]}
          onLayout={(event) => setFootnoteHeight(event.nativeEvent.layout.height)}
        >
          <Text variant="caption" color="textSecondary" align="center">
            {t('question.footnote')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  // Extends into the screen's bottom padding, and clips a hidden footnote so that it adds no scroll height.
  availableArea: { position: 'absolute', top: 0, bottom: -spacing.sm, left: 0, right: 0, overflow: 'hidden' },
  footnote: { position: 'absolute', top: 0, left: 0, right: 0, paddingTop: spacing.sm },
  hidden: { opacity: 0 },
});
