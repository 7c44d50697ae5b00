import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../../ui/announce';
import { Diamond } from '../../../ui/diamond';
import { Column, Row } from '../../../ui/layout';
import { PressableScale } from '../../../ui/pressable-scale';
import { useIsWindowShort } from '../../../ui/progress-screen';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/tokens';

/** The position of each tile's number in the sequence, before rotation by the puzzle's decrement. */
const TILE_ORDER = [4, 0, 7, 2, 8, 5, 6, 3, 1];
const COLUMN_COUNT = 3;
const TILE_SIZE = 84;
const COMPACT_TILE_SIZE = 76;

export function CountdownPuzzle({ start, decrement }: { start: number; decrement: number }) {
  const { t } = useTranslation('exercises');
  const tileSize = useIsWindowShort() ? COMPACT_TILE_SIZE : TILE_SIZE;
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
      <Text variant="bodyStrong" align="center">
        {prompt}
      </Text>
      <Row wrap gap="xs" justify="center" style={{ width: COLUMN_COUNT * (tileSize + spacing.xs) }}>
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
              <Diamond size={tileSize} color={isFound ? 'primary' : 'surfaceRaised'}>
                <Text variant="title" script="latin" color={isFound ? 'onPrimary' : 'textPrimary'} maxScale={1.3}>
                  {getNumber(index)}
                </Text>
              </Diamond>
            </PressableScale>
          );
        })}
      </Row>
    </Column>
  );
}
