import { StyleSheet } from 'react-native';
import { useFormatters } from '../i18n/use-formatters';
import type { Artwork } from './illustration';
import { KiteProgress } from './kite-progress';
import { StateView } from './state-view';
import { Text } from './text';

const PERCENT_PER_STEP = 10;

interface TaskProgressProps {
  artwork: Artwork;
  title: string;
  message: string;
  percent: number;
}

export function TaskProgress({ percent, ...stateProps }: TaskProgressProps) {
  const percentText = useFormatters().formatNumber(percent / 100, { style: 'percent' });
  return (
    <StateView kind="empty" {...stateProps}>
      <KiteProgress
        step={Math.floor(percent / PERCENT_PER_STEP) + 1}
        stepCount={100 / PERCENT_PER_STEP + 1}
        label={percentText}
        style={styles.line}
      />
      <Text variant="label" color="textSecondary" align="center" aria-hidden>
        {percentText}
      </Text>
    </StateView>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch' },
});
