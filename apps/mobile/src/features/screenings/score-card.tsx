import { getMaxScreeningScore } from '@wellness/domain';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { getTypeStyle } from '../../ui/typography';
import { BandScale } from './band-scale';
import { INSTRUMENTS } from './instruments';
import type { ScoredResult } from './score-history';

interface ScoreCardProps {
  result: ScoredResult;
  /** Without it the card is subdued, for a screen that leads with support. */
  explanation?: string;
}

export function ScoreCard({ result, explanation }: ScoreCardProps) {
  const { t } = useTranslation('screenings');
  const { formatLocalDate } = useFormatters();
  const { fontScale } = useTheme();
  const { tool, localDate, score, band } = result;
  const isProminent = explanation !== undefined;
  const bandName = t(`bands.${band.name}`);
  // The name of the 'adequate' band is already a range.
  const title = band.name === 'adequate' ? bandName : t('result.bandRange', { band: bandName });
  // iOS takes a line's height from its first character, and some languages put the larger score last.
  const scoreLineHeight = getTypeStyle('display', 'latin', fontScale).lineHeight;

  return (
    <Card color={isProminent ? 'breathing' : 'surface'} style={isProminent && styles.prominentCard}>
      <View>
        <Text variant="caption">
          {t('result.source', { instrument: INSTRUMENTS[tool].name, date: formatLocalDate(localDate, 'dayMonth') })}
        </Text>
        <Row wrap align="baseline" justify="space-between">
          <Text role="heading" variant={isProminent ? 'title' : 'heading'}>
            {title}
          </Text>
          <Text style={{ lineHeight: scoreLineHeight }}>
            <Trans
              t={t}
              i18nKey="result.score"
              values={{ score, maxScore: getMaxScreeningScore(tool) }}
              components={{ score: <Text variant="display" script="latin" /> }}
            />
          </Text>
        </Row>
      </View>
      <BandScale result={result} />
      {isProminent && <Text variant="bodySmall">{explanation}</Text>}
      {tool === 'who5' && <Text variant="bodySmall">{t('result.higherIsBetter')}</Text>}
      <Text variant="bodySmall" weight={isProminent ? 'semibold' : 'regular'}>
        {t('result.rangeNote', { minScore: band.minScore, maxScore: band.maxScore })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  prominentCard: { padding: spacing.xl },
});
