import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { colorsByScheme } from '../../ui/colors';
import { HandwritingText } from '../../ui/handwriting-text';
import { Illustration } from '../../ui/illustration';
import { useReduceMotion } from '../../ui/reduce-motion';
import { getSeededRotation } from '../../ui/seeded-style';
import { StickyNote } from '../../ui/sticky-note';
import { motion, shadows, spacing } from '../../ui/tokens';
import { pagePadding } from './page-layout';
import { PaperBackground } from './paper-background';
import sprig from './sprig.svg';

interface StickyNotePageProps {
  /** Determines the rotation; pass the id of the note. */
  seed: string;
  text: string;
  signature: string;
  /** A note that awaits a decision is slightly enlarged, and settles when it is kept. */
  isRaised?: boolean;
  header: ReactNode;
  footer: ReactNode;
}

export function StickyNotePage({ seed, text, signature, isRaised = false, header, footer }: StickyNotePageProps) {
  const transitionDuration = useReduceMotion() ? 0 : motion.durationMs.standard;
  const lowerNoteDegrees = getSeededRotation(seed) > 0 ? -3 : 3;
  return (
    <View style={styles.page}>
      <PaperBackground paper="kraft" />
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.content}>
        {header}
        <View style={styles.noteArea}>
          <Animated.View
            style={{ transform: [{ scale: isRaised ? 1.04 : 1 }], transitionProperty: 'transform', transitionDuration }}
          >
            <View style={[styles.lowerNote, { transform: [{ rotate: `${lowerNoteDegrees}deg` }] }]} />
            <StickyNote seed={seed} variant="paper" tapeColor="mint" style={styles.note}>
              <HandwritingText font="neat" scale={1.05}>
                {text}
              </HandwritingText>
              <HandwritingText font="neat" scale={1.05} style={styles.signature}>
                {signature}
              </HandwritingText>
            </StickyNote>
            <Illustration artwork={{ source: sprig, aspectRatio: 60 / 84 }} width={58} style={styles.sprig} />
          </Animated.View>
        </View>
        <View style={styles.footer}>{footer}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1 },
  noteArea: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingLeft: pagePadding.paddingLeft + spacing.xs,
    paddingRight: pagePadding.paddingRight + spacing.xs,
    paddingTop: 24,
    paddingBottom: 48,
  },
  lowerNote: {
    ...shadows.paper,
    position: 'absolute',
    inset: 0,
    // The rotation would move a taller sheet's corners past the page edge.
    maxHeight: 300,
    backgroundColor: colorsByScheme.light.cbt,
  },
  note: {
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: 260,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.xxxl,
    paddingBottom: spacing.xxl,
  },
  signature: { textAlign: 'right', paddingLeft: spacing.xxxl },
  sprig: { position: 'absolute', left: -6, bottom: -34 },
  footer: { ...pagePadding, paddingBottom: spacing.md },
});
