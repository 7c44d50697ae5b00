import type { MoodDistribution } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { MoodCluster } from './mood-cluster';

function getHeadlineKind({ checkInCount, topMoods }: MoodDistribution) {
  if (checkInCount === 1) return 'first';
  if (topMoods.length === 1) return 'single';
  return topMoods.length === 2 ? 'pair' : 'mixed';
}

export function TrendHeadline({ distribution }: { distribution: MoodDistribution }) {
  const { t } = useTranslation(['trends', 'common']);
  const { isLargeText } = useTheme();
  const kind = getHeadlineKind(distribution);
  const [mood = '', otherMood = ''] = distribution.topMoods.map((topMood) => t(`common:moods.${topMood}`));
  const values = { mood, otherMood, moodCount: distribution.maxCount, total: distribution.checkInCount };
  return (
    <Row gap="md">
      {!isLargeText && <MoodCluster moods={distribution.topMoods} size={56} isAnimated />}
      <Column gap="xxs" style={styles.text}>
        <Text role="heading" variant="title">
          {t(`headline.${kind}`, values)}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {t(`headline.${kind}Summary`, values)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
