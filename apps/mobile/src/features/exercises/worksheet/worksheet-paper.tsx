import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { paperColors } from '../../../ui/colors';
import { Column } from '../../../ui/layout';
import { Tape } from '../../../ui/tape';
import { ThemeOverride } from '../../../ui/theme';
import { radii, shadows, spacing, type SpacingName } from '../../../ui/tokens';

/** Keeps its colors in dark mode, like a journal page. */
export function WorksheetPaper({ gap, children }: { gap: SpacingName; children: ReactNode }) {
  return (
    <ThemeOverride colorScheme="light">
      <Column gap={gap} style={styles.paper}>
        {children}
        <Tape color="mint" style={styles.tape} />
      </Column>
    </ThemeOverride>
  );
}

const styles = StyleSheet.create({
  paper: {
    ...shadows.paper,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radii.xs,
    backgroundColor: paperColors.plain,
  },
  tape: { position: 'absolute', top: -10, right: spacing.xxl, transform: [{ rotate: '4deg' }] },
});
