import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../../ui/announce';
import { Diamond } from '../../../ui/diamond';
import { Column, Row } from '../../../ui/layout';
import { PressableScale } from '../../../ui/pressable-scale';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/tokens';

/** The position of each tile's number in the sequence, before rotation by the puzzle's decrement. */
const TILE_ORDER = [4, 0, 7, 2, 8, 5, 6, 3, 1];
const TILE_SIZE = 84;

export function CountdownPuzzle({ start, decrement }: { start: number; decrement: number }) {
  const { t } = useTranslation('exercises');
  const [foundCount, setFoundCount] = useState(0);
  const [isHintVisible, setIsHintVisible] = useState(false);
  const getNumber = (index: number) => start - index * decrement;

  function getPrompt(): string {
    if (foundCount === TILE_ORDER.length) return t('steps.countdownDone');
    if (isHintVisible) return t('steps.countdownHint', { number: getNumber(foundCount) });
    if (foundCount === 0) return t('steps.countdownStart', { number: start });
    return t('steps.countdownNext', { number: getNumber(foundCount - 1), decrement });
  }

  function handlePress(index: number) {
    setIsHintVisible(index > foundCount);
    if (index === foundCount) setFoundCount(foundCount + 1);
  }

  const prompt = getPrompt();
  useAnnouncement(foundCount > 0 || isHintVisible ? prompt : null);

  return (
    <Column gap="md" align="center">
      <Row wrap gap="xs" style={styles.grid}>
        {TILE_ORDER.map((order) => {
          const index = (order + decrement) % TILE_ORDER.length;
          const isFound = index < foundCount;
          return (
            <PressableScale
              key={index}
              role="checkbox"
              label={null}
              aria-checked={isFound}
              haptic="soft"
              onPress={() => handlePress(index)}
            >
              <Diamond size={TILE_SIZE} color={isFound ? 'primary' : 'surfaceRaised'}>
                <Text variant="title" color={isFound ? 'onPrimary' : 'textPrimary'} maxScale={1.3}>
                  {getNumber(index)}
                </Text>
              </Diamond>
            </PressableScale>
          );
        })}
      </Row>
      <Text variant="bodyStrong" align="center">
        {prompt}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { justifyContent: 'center', width: 3 * (TILE_SIZE + spacing.xs) },
});
