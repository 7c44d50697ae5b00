import type { TimeOfDay } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../data/services-context';
import { useToday } from '../../data/use-current-time';
import { useFormatters } from '../../i18n/use-formatters';
import { HeaderRow } from '../../ui/header-row';
import { ContentColumn } from '../../ui/layout';
import { Scene } from '../../ui/scene';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { DailyAffirmation } from '../affirmations/daily-affirmation';

function Greeting({ timeOfDay }: { timeOfDay: TimeOfDay }) {
  const { t } = useTranslation('home');
  const { displayName } = useAccount();
  const { formatLocalDate } = useFormatters();
  const today = useToday();
  return (
    <View style={styles.greeting}>
      <Text variant="caption">{formatLocalDate(today, 'weekdayDayMonth')}</Text>
      <Text role="heading" variant="bodyStrong" weight="bold">
        {t(`greeting.${timeOfDay}`, { name: displayName })}
      </Text>
    </View>
  );
}

export function HomeHero({ timeOfDay }: { timeOfDay: TimeOfDay }) {
  const { isLargeText } = useTheme();
  const greeting = <Greeting timeOfDay={timeOfDay} />;
  return (
    <Scene name={timeOfDay}>
      <HeaderRow>{!isLargeText && greeting}</HeaderRow>
      <ContentColumn style={[styles.skyContent, isLargeText && styles.largeTextSkyContent]}>
        {isLargeText && greeting}
        <DailyAffirmation />
      </ContentColumn>
    </Scene>
  );
}

const styles = StyleSheet.create({
  greeting: { flexShrink: 1 },
  skyContent: { gap: spacing.md, paddingTop: spacing.md },
  // The wider caption would reach the tops of the palm trees.
  largeTextSkyContent: { paddingBottom: spacing.xl },
});
