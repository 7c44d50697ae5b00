import { StyleSheet, View } from 'react-native';
import { playHaptic } from '../../ui/haptics';
import { ProgressScreen, useIsWindowShort } from '../../ui/progress-screen';
import type { ScreenNavigation } from '../../ui/screen-header';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { CARD_SHAPE, FlipCard, type FlipCardContent } from './flip-card';
import { SwipeDeckControls } from './swipe-deck-controls';
import { SwipeableCard } from './swipeable-card';

interface SwipeDeckProps {
  title: string;
  navigation: ScreenNavigation;
  cards: FlipCardContent[];
  index: number;
  /** Receives cards.length after the last card. */
  onIndexChange: (index: number) => void;
}

/** A whole screen that shows one card at a time. */
export function SwipeDeck({ title, navigation, cards, index, onIndexChange }: SwipeDeckProps) {
  const { colors } = useTheme();
  const isWindowShort = useIsWindowShort();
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
    <ProgressScreen
      title={title}
      navigation={navigation}
      progress={{ step: index + 1, stepCount: cards.length }}
      isCompact={isWindowShort}
      scrollResetKey={index}
      footer={<SwipeDeckControls index={index} cardCount={cards.length} onIndexChange={onIndexChange} />}
    >
      <View style={styles.stack}>
        {backingCards.map(({ rotate, backgroundColor }) => (
          <View
            key={rotate}
            style={[StyleSheet.absoluteFill, CARD_SHAPE, { backgroundColor, transform: [{ rotate }] }]}
          />
        ))}
        <SwipeableCard key={card.id} canSwipeBack={index > 0} onSwipe={handleSwipe}>
          <FlipCard card={card} isCompact={isWindowShort} />
        </SwipeableCard>
      </View>
    </ProgressScreen>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1, margin: spacing.sm, transform: [{ rotate: '-1.5deg' }] },
});
