import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { layout } from '../../ui/tokens';

interface SwipeDeckControlsProps {
  index: number;
  cardCount: number;
  /** Receives cardCount after the last card. */
  onIndexChange: (index: number) => void;
}

export function SwipeDeckControls({ index, cardCount, onIndexChange }: SwipeDeckControlsProps) {
  const { t } = useTranslation('flashcards');
  const { isLargeText } = useTheme();
  const isLastCard = index === cardCount - 1;
  return (
    <Row>
      <IconButton
        icon={ArrowLeftIcon}
        label={t('controls.previous')}
        size={layout.buttonHeight}
        disabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <View style={styles.position}>
        <Text variant="heading" align="center">
          {t('controls.position', { number: index + 1, cardCount })}
        </Text>
        {!isLargeText && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('controls.hint')}
          </Text>
        )}
      </View>
      <IconButton
        icon={isLastCard ? CheckIcon : ArrowRightIcon}
        label={t(isLastCard ? 'controls.finish' : 'controls.next')}
        variant="primary"
        size={layout.buttonHeight}
        onPress={() => onIndexChange(index + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  position: { flex: 1 },
});
