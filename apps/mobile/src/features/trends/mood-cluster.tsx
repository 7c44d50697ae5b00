import type { Mood } from '@wellness/domain';
import { StyleSheet, View } from 'react-native';
import { MoodCharacter } from '../../ui/mood-character';

interface MoodClusterProps {
  moods: Mood[];
  size: number;
  isAnimated?: boolean;
}

/** Fits moods into one square at equal size, so that a tie shows no winner. */
export function MoodCluster({ moods, size, isAnimated = false }: MoodClusterProps) {
  const columnCount = Math.ceil(Math.sqrt(moods.length));
  return (
    <View style={[styles.cluster, { width: size, height: size }]}>
      {moods.map((mood) => (
        <MoodCharacter key={mood} mood={mood} size={Math.floor(size / columnCount)} isAnimated={isAnimated} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cluster: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', justifyContent: 'center' },
});
