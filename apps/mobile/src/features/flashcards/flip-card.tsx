import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createAccessibleName } from '../../ui/accessible-name';
import { useAnnouncement } from '../../ui/announce';
import type { Tint } from '../../ui/colors';
import { playHaptic } from '../../ui/haptics';
import { Illustration, type Artwork } from '../../ui/illustration';
import { Kite } from '../../ui/kite';
import { Row } from '../../ui/layout';
import { PressableScale } from '../../ui/pressable-scale';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { layout, radii, shadows, shapes, spacing } from '../../ui/tokens';
import { useFlipStyles } from './use-flip-styles';

export const CARD_SHAPE = { borderRadius: radii.sheet, borderBottomLeftRadius: radii.xs } as const;

export interface FlipCardContent {
  id: string;
  tint: Tint;
  artwork: Artwork;
  topic: string;
  front: { title: string; body?: string };
  back: { label: string; text: string };
  /** Replaces the default label of the flip button on the front. */
  flipLabel?: string;
  /** A button for the top right corner. */
  action?: ReactNode;
}

export function FlipCard({ card, isCompact }: { card: FlipCardContent; isCompact: boolean }) {
  const { t } = useTranslation('flashcards');
  const { colors, iconScale, isLargeText } = useTheme();
  const [isFlipped, setIsFlipped] = useState(false);
  const { cardStyle, frontStyle, backStyle } = useFlipStyles(isFlipped);
  const { front, back } = card;
  const flipLabel = isFlipped ? t('controls.flipBack') : (card.flipLabel ?? t('controls.flip'));
  useAnnouncement(isFlipped ? back.text : createAccessibleName(front.title, front.body));

  function flipCard() {
    playHaptic('selection');
    setIsFlipped(!isFlipped);
  }

  return (
    <Animated.View style={[styles.card, { backgroundColor: colors[card.tint] }, cardStyle]}>
      <Row style={styles.header}>
        <Text variant="label" style={styles.topic}>
          {card.topic}
        </Text>
        {card.action}
      </Row>
      {/* Assistive technology reads the faces as text and uses the button below. */}
      <Pressable accessible={false} tabIndex={-1} onPress={flipCard} style={styles.faces}>
        <Animated.View aria-hidden={isFlipped} style={[styles.face, frontStyle]}>
          {!isLargeText && (
            <View style={styles.artwork}>
              <Illustration artwork={card.artwork} width="100%" height="100%" style={StyleSheet.absoluteFill} />
            </View>
          )}
          <Text role="heading" variant={isCompact ? 'title' : 'display'}>
            {front.title}
          </Text>
          {front.body !== undefined && <Text>{front.body}</Text>}
        </Animated.View>
        <Animated.View
          aria-hidden={!isFlipped}
          style={[
            styles.face,
            styles.back,
            isCompact && styles.compactBack,
            { backgroundColor: colors.surfaceRaised },
            backStyle,
          ]}
        >
          {!isCompact && <Kite size={56} />}
          <Text role="heading" variant="label" weight="bold" color="link">
            {back.label}
          </Text>
          <Text variant={isCompact ? 'heading' : 'title'}>{back.text}</Text>
        </Animated.View>
      </Pressable>
      <PressableScale label={flipLabel} onPress={flipCard} style={styles.flipButton}>
        <ArrowsClockwiseIcon size={18 * iconScale} weight="bold" color={colors.textPrimary} />
        <Text variant="label" style={styles.fill}>
          {flipLabel}
        </Text>
      </PressableScale>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_SHAPE, ...shadows.paper, flexGrow: 1, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  header: { minHeight: layout.minTouchTarget, marginRight: -spacing.sm },
  topic: { flex: 1, paddingVertical: spacing.xs },
  fill: { flex: 1 },
  faces: { flexGrow: 1, flexDirection: 'row', paddingVertical: spacing.xs },
  face: { width: '100%', gap: spacing.sm, justifyContent: 'center' },
  // The negative margin overlaps the faces while the taller one still sets the height.
  back: { ...shapes.card, marginLeft: '-100%', padding: spacing.xl },
  compactBack: { padding: spacing.md },
  artwork: { flexGrow: 1, minHeight: 56, maxHeight: 220, marginBottom: spacing.sm },
  flipButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.minTouchTarget,
    paddingVertical: spacing.xs,
  },
});
