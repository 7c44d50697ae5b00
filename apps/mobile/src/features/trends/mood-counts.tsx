import type { MoodDistribution } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Column, Row } from '../../ui/layout';
import { MoodCharacter } from '../../ui/mood-character';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { ChartSection } from './chart-section';
import { MoodBar } from './mood-bar';

const NAME_WIDTH = 92;
const COUNT_WIDTH = 16;

export function MoodCounts({ distribution, isCompact }: { distribution: MoodDistribution; isCompact: boolean }) {
  const { t } = useTranslation(['trends', 'common']);
  const { fontScale } = useTheme();
  const { formatNumber } = useFormatters();
  const { moodCounts, maxCount } = distribution;
  const descriptions = moodCounts.map(({ mood, count }) =>
    t('counts.item', { mood: t(`common:moods.${mood}`), moodCount: count }),
  );

  return (
    <ChartSection
      title={t('counts.title')}
      summary={t('counts.summary', { count: moodCounts.filter(({ count }) => count > 0).length })}
    >
      <Column accessible role="img" aria-label={t('counts.description', { counts: descriptions.join(' ') })} gap="xxs">
        {moodCounts.map(({ mood, count }) => (
          <Row key={mood} gap={isCompact ? 'xs' : 'sm'}>
            <MoodCharacter mood={mood} size={isCompact ? 21 : 26} />
            {!isCompact && (
              <Text variant="bodySmall" style={{ width: NAME_WIDTH * fontScale }}>
                {t(`common:moods.${mood}`)}
              </Text>
            )}
            <MoodBar mood={mood} fraction={count / maxCount} />
            <Text variant="caption" weight="bold" align="right" style={{ minWidth: COUNT_WIDTH * fontScale }}>
              {formatNumber(count)}
            </Text>
          </Row>
        ))}
      </Column>
    </ChartSection>
  );
}
