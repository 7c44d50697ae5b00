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
/** In a narrower window, the affirmation's caption reaches the birds and palm trees. So does its translation. */
const MIN_WINDOW_WIDTH_FOR_LOW_CAPTION = 375;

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
  const isCaptionWide = useWindowDimensions().width < MIN_WINDOW_WIDTH_FOR_LOW_CAPTION || script !== 'latin';
  const isGreetingInHeader = !isLargeText && countGraphemes(displayName) <= HEADER_NAME_MAX_GRAPHEME_COUNT;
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
