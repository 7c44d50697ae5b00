import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSeededRotation } from '../../ui/seeded-style';
import { Tape } from '../../ui/tape';
import { shadows, spacing } from '../../ui/tokens';

export const PRINT_COLOR = '#FFFFFF';

/** A white sheet taped to the page. seed determines its rotation and its tape's color. */
export function TapedPrint({ seed, children }: { seed: string; children: ReactNode }) {
  const rotation = getSeededRotation(seed);
  return (
    <View style={[styles.print, { transform: [{ rotate: `${rotation}deg` }] }]}>
      {children}
      <Tape color={rotation < 0 ? 'pink' : 'mint'} style={styles.tape} />
    </View>
  );
}

const styles = StyleSheet.create({
  print: { ...shadows.paper, padding: 7, paddingBottom: spacing.xs, backgroundColor: PRINT_COLOR },
  tape: { position: 'absolute', top: -11, alignSelf: 'center', transform: [{ rotate: '-3deg' }] },
});
