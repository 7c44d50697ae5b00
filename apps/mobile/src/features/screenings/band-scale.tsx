import { SCORE_BANDS } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Diamond } from '../../ui/diamond';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import type { ScoredResult } from './score-history';

const MARKER_SIZE = 28;
const MAX_LABEL_COUNT = 4;

/** Decorative: the card around it states the band and the score. */
export function BandScale({ result: { tool, score, band } }: { result: ScoredResult }) {
  const { t } = useTranslation('screenings');
  const { colors, colorScheme, isLargeText, script } = useTheme();
  const inactiveColor = colorScheme === 'dark' ? colors.divider : colors.surfaceRaised;
  const bands = SCORE_BANDS[tool];
  const hasRoomForLabels = bands.length <= MAX_LABEL_COUNT && script === 'latin' && !isLargeText;
  const outerBands = bands.filter((_, index) => index === 0 || index === bands.length - 1);

  return (
    <Column aria-hidden gap="xxs" style={styles.scale}>
      <Row gap="xs" align="flex-start">
        {bands.map(({ name, minScore, maxScore }) => {
          const isCurrent = name === band.name;
          return (
            <Column key={name} gap="xxs" style={styles.segment}>
              <View style={styles.track}>
                <View style={[styles.bar, { backgroundColor: isCurrent ? colors.link : inactiveColor }]} />
                {isCurrent && (
                  <>
                    <View style={{ flexGrow: score - minScore }} />
                    <Diamond size={MARKER_SIZE} color="accent" borderColor="onAccent" />
                    <View style={{ flexGrow: maxScore - score }} />
                  </>
                )}
              </View>
              {hasRoomForLabels && (
                <Text variant="caption" align="center" weight={isCurrent ? 'bold' : 'medium'} maxScale={1}>
                  {t(`bands.${name}`)}
                </Text>
              )}
            </Column>
          );
        })}
      </Row>
      {!hasRoomForLabels && (
        <Row wrap justify="space-between">
          {outerBands.map(({ name }) => (
            <Text key={name} variant="caption">
              {t(`bands.${name}`)}
            </Text>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  scale: { marginBottom: spacing.xs },
  segment: { flex: 1 },
  track: { flexDirection: 'row', alignItems: 'center', height: MARKER_SIZE },
  bar: { position: 'absolute', left: 0, right: 0, height: 12, borderRadius: radii.full },
});
