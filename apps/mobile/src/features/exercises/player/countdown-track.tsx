import { useDerivedValue } from 'react-native-reanimated';
import { Text } from '../../../ui/text';
import { KiteTrack } from './kite-track';
import { formatRemainingTime } from './use-elapsed-time';

const MIN_SIZE_FOR_NUMERAL = 250;

export function CountdownTrack({
  size,
  remainingMs,
  durationMs,
}: {
  size: number;
  remainingMs: number;
  durationMs: number;
}) {
  const fraction = useDerivedValue(() => Math.min(1, 1 - remainingMs / durationMs));
  return (
    <KiteTrack size={size} fraction={fraction}>
      <Text
        role="timer"
        script="latin"
        variant={size < MIN_SIZE_FOR_NUMERAL ? 'displayLarge' : 'numeral'}
        maxScale={1.2}
      >
        {formatRemainingTime(remainingMs)}
      </Text>
    </KiteTrack>
  );
}
