import type { AffirmationCategory } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import type { Tint } from '../../ui/colors';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { SaveAffirmationButton } from './save-affirmation-button';
import type { Affirmation } from './use-daily-affirmation';

const TINT_BY_CATEGORY: Record<AffirmationCategory, Tint> = {
  calm: 'breathing',
  self_worth: 'cbt',
  study: 'study',
  courage: 'grounding',
  rest: 'relaxation',
  friendship: 'cbt',
  family: 'grounding',
  hope: 'study',
};

export function AffirmationCard({ affirmation }: { affirmation: Affirmation }) {
  const { t } = useTranslation('affirmations');
  const category = t(`categories.${affirmation.category}`);
  return (
    <Card color={TINT_BY_CATEGORY[affirmation.category]} style={styles.card}>
      <Column gap="xs" style={styles.text}>
        <Text variant="caption">{affirmation.isAiGenerated ? t('generatedCategory', { category }) : category}</Text>
        <Text variant="heading">{affirmation.text}</Text>
      </Column>
      <SaveAffirmationButton affirmation={affirmation} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  text: { flex: 1 },
});
