import { SHORT_SLEEP_HOURS, type MoodInsight } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { moodColors } from '../../ui/colors';
import { Column, Row } from '../../ui/layout';
import { MoodCharacter } from '../../ui/mood-character';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { MoodBar } from './mood-bar';

const SAMPLE_NAMES = ['group', 'others'] as const;

function useInsightText(insight: MoodInsight): { title: string; group: string; others: string } {
  const { t } = useTranslation(['trends', 'common']);
  const mood = t(`common:moods.${insight.mood}`);
  switch (insight.kind) {
    case 'tag':
      return {
        title: t('insights.tag.title', { mood, tag: t(`common:moodTags.${insight.tag}`) }),
        group: t('insights.tag.group'),
        others: t('insights.tag.others'),
      };
    case 'weekday': {
      const weekdays = t(`insights.weekdays.${insight.weekday}`);
      return {
        title: t('insights.weekday.title', { mood, weekdays }),
        group: weekdays,
        others: t('insights.otherDays'),
      };
    }
    case 'sleep':
      return {
        title: t('insights.sleep.title', { mood }),
        group: t('insights.sleep.group', { hours: SHORT_SLEEP_HOURS }),
        others: t('insights.sleep.others', { hours: SHORT_SLEEP_HOURS }),
      };
    case 'exams':
    case 'exercise':
      return {
        title: t(`insights.${insight.kind}.title`, { mood }),
        group: t(`insights.${insight.kind}.group`),
        others: t('insights.otherDays'),
      };
  }
}

export function InsightCard({ insight }: { insight: MoodInsight }) {
  const { t } = useTranslation('trends');
  const { colorScheme, isLargeText } = useTheme();
  const text = useInsightText(insight);
  const proportionKey = insight.kind === 'tag' ? 'insights.checkInProportion' : 'insights.dayProportion';

  return (
    <Card accessible color={moodColors[insight.mood].container[colorScheme]}>
      <Row gap="md">
        {!isLargeText && <MoodCharacter mood={insight.mood} size={38} />}
        <Text variant="bodyStrong" style={styles.title}>
          {text.title}
        </Text>
      </Row>
      {SAMPLE_NAMES.map((sampleName) => {
        const { count, total } = insight[sampleName];
        return (
          <Column key={sampleName} gap="xs">
            <Row wrap gap="xs" justify="space-between" style={isLargeText && styles.stacked}>
              <Text variant="bodySmall">{text[sampleName]}</Text>
              <Text variant="label">{t(proportionKey, { moodCount: count, total })}</Text>
            </Row>
            <MoodBar mood={insight.mood} fraction={count / total} />
          </Column>
        );
      })}
      {insight.kind === 'exercise' && <Text variant="caption">{t('insights.exercise.note')}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
});
