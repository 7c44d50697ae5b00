import { StyleSheet, View } from 'react-native';
import { playHaptic } from '../../ui/haptics';
import { KiteProgress } from '../../ui/kite-progress';
import { Column } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { CARD_SHAPE, FlipCard, type FlipCardContent } from './flip-card';
import { SwipeableCard } from './swipeable-card';

interface SwipeDeckProps {
  cards: FlipCardContent[];
  index: number;
  /** Receives cards.length after the last card. */
  onIndexChange: (index: number) => void;
}

/** Fills a Screen whose footer is SwipeDeckControls. */
export function SwipeDeck({ cards, index, onIndexChange }: SwipeDeckProps) {
  const { colors } = useTheme();
  const card = cards[index];
  if (card === undefined) return null;

  const backingCards = [
    { rotate: '4.5deg', backgroundColor: card.tint === 'breathing' ? colors.relaxation : colors.breathing },
    { rotate: '2.5deg', backgroundColor: card.tint === 'study' ? colors.cbt : colors.study },
    { rotate: '0deg', backgroundColor: colors[card.tint] },
  ];

  function handleSwipe(indexOffset: number) {
    playHaptic('selection');
    onIndexChange(index + indexOffset);
  }

  return (
    <Column gap="lg" style={styles.deck}>
      <KiteProgress step={index + 1} stepCount={cards.length} />
      <View style={styles.stack}>
        {backingCards.map(({ rotate, backgroundColor }) => (
          <View
            key={rotate}
            style={[StyleSheet.absoluteFill, CARD_SHAPE, { backgroundColor, transform: [{ rotate }] }]}
          />
        ))}
        <SwipeableCard key={card.id} canSwipeBack={index > 0} onSwipe={handleSwipe}>
          <FlipCard card={card} />
        </SwipeableCard>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  deck: { flexGrow: 1 },
  stack: { flexGrow: 1, margin: spacing.sm, transform: [{ rotate: '-1.5deg' }] },
});
