import { SECOND_MS, type BreathPhase } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';

function PhaseLabel({ phase, isCurrent }: { phase: BreathPhase; isCurrent: boolean }) {
  const { t } = useTranslation('exercises');
  const { colors, isLargeText, script } = useTheme();
  const color = isCurrent ? 'onInverseSurface' : 'textPrimary';
  // With the seconds below the word, four long labels still fit one row.
  const isStacked = isLargeText || script !== 'latin';
  return (
    <View
      accessible
      style={[
        styles.label,
        isStacked ? styles.stacked : styles.inline,
        isCurrent && { backgroundColor: colors.inverseSurface },
      ]}
    >
      <Text variant={isStacked ? 'caption' : 'label'} weight="semibold" color={color}>
        {t(`cues.${phase.action}.label`)}
      </Text>
      <Text variant="label" script="latin" color={color}>
        {phase.durationMs / SECOND_MS}
      </Text>
    </View>
  );
}

export function PhaseLabels({ cycle, currentIndex }: { cycle: BreathPhase[]; currentIndex: number }) {
  return (
    <Row wrap gap="xxs" justify="center" style={styles.row}>
      {cycle.map((phase, index) => (
        <PhaseLabel key={index} phase={phase} isCurrent={index === currentIndex} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', marginHorizontal: -spacing.md },
  label: { alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radii.md },
  inline: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.md },
  stacked: { minWidth: '23%', paddingHorizontal: spacing.sm, paddingTop: 6, paddingBottom: spacing.xxs },
});
