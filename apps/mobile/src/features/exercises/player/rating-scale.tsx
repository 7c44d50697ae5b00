import { MAX_STRENGTH_RATING } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Diamond } from '../../../ui/diamond';
import { Column, Row } from '../../../ui/layout';
import { PressableScale } from '../../../ui/pressable-scale';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/tokens';

const RATINGS = Array.from({ length: MAX_STRENGTH_RATING }, (_, index) => index + 1);
const DIAMOND_SIZE = 52;

interface RatingScaleProps {
  label: string;
  value: number | undefined;
  onChange: (rating: number) => void;
}

export function RatingScale({ label, value, onChange }: RatingScaleProps) {
  const { t } = useTranslation('exercises');
  return (
    <Column>
      <Row role="radiogroup" aria-label={label} justify="space-between" style={styles.scale}>
        {RATINGS.map((rating) => (
          <PressableScale
            key={rating}
            role="radio"
            label={t('rating.value', { rating, max: MAX_STRENGTH_RATING })}
            aria-checked={rating === value}
            haptic="selection"
            onPress={() => onChange(rating)}
          >
            <Diamond
              size={DIAMOND_SIZE}
              color={rating === value ? 'primary' : 'surfaceRaised'}
              borderColor={rating === value ? undefined : 'borderStrong'}
            >
              <Text
                variant="heading"
                script="latin"
                color={rating === value ? 'onPrimary' : 'textPrimary'}
                maxScale={1.4}
              >
                {rating}
              </Text>
            </Diamond>
          </PressableScale>
        ))}
      </Row>
      <Row justify="space-between" style={styles.labels}>
        <Text variant="label">{t('rating.lowest')}</Text>
        <Text variant="label">{t('rating.highest')}</Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  scale: { gap: 0 },
  labels: { paddingHorizontal: spacing.sm },
});
