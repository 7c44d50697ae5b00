import { countGraphemes, type TimeOfDay } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

/** A longer name would take more than two lines beside the help button. */
const HEADER_NAME_MAX_GRAPHEME_COUNT = 16;
const NARROW_WINDOW_WIDTH = 375;

function Greeting({ timeOfDay, name }: { timeOfDay: TimeOfDay; name: string }) {
  const { t } = useTranslation('home');
  const { formatLocalDate } = useFormatters();
  const today = useToday();
  return (
    <View style={styles.greeting}>
      <Text variant="caption">{formatLocalDate(today, 'weekdayDayMonth')}</Text>
      <Text role="heading" variant="bodyStrong" weight="bold">
        {t(`greeting.${timeOfDay}`, { name })}
      </Text>
    </View>
  );
}

export function HomeHero({ timeOfDay }: { timeOfDay: TimeOfDay }) {
  const { isLargeText, script } = useTheme();
  const { displayName } = useAccount();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const isGreetingLong =
    countGraphemes(displayName) > HEADER_NAME_MAX_GRAPHEME_COUNT || (isNarrow && script === 'tamil');
  const isGreetingInHeader = !isLargeText && !isGreetingLong;
  // A wide caption would reach the birds and the palm trees.
  const isCaptionWide = isNarrow || script !== 'latin';
  const greeting = <Greeting timeOfDay={timeOfDay} name={displayName} />;
  return (
    <Scene name={timeOfDay}>
      <HeaderRow>{isGreetingInHeader && greeting}</HeaderRow>
      <ContentColumn style={[styles.skyContent, isCaptionWide && styles.raisedSkyContent]}>
        {!isGreetingInHeader && greeting}
        <DailyAffirmation />
      </ContentColumn>
    </Scene>
  );
}

const styles = StyleSheet.create({
  greeting: { flexShrink: 1 },
  skyContent: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
  raisedSkyContent: { paddingBottom: spacing.lg },
});
