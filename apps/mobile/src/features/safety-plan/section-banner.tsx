import type { SafetyPlanSection } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { artworks } from '../../ui/artworks';
import { Card } from '../../ui/card';
import { Illustration, type Artwork } from '../../ui/illustration';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { TWO_KITES_ARTWORK } from '../contacts/two-kites-artwork';
import { ARTWORK_BY_CATEGORY } from '../exercises/exercise-artwork';
import { getSectionTint, SUNRISE_PATH_ARTWORK } from './section-appearance';

const ARTWORK_BY_SECTION: Record<SafetyPlanSection, Artwork> = {
  warningSigns: artworks.emptyOffline,
  copingStrategies: ARTWORK_BY_CATEGORY.relaxation,
  distractions: TWO_KITES_ARTWORK,
  supportPeople: artworks.mail,
  professionals: ARTWORK_BY_CATEGORY.cbt,
  environmentSteps: SUNRISE_PATH_ARTWORK,
  reasonsForLiving: ARTWORK_BY_CATEGORY.breathing,
};

/** Names section with the title that it has in the finished plan. */
export function SectionBanner({ section }: { section: SafetyPlanSection }) {
  const { t } = useTranslation('safety-plan');
  return (
    <Card color={getSectionTint(section)} style={styles.card}>
      <Text variant="heading" style={styles.title}>
        {t(`sections.${section}.title`)}
      </Text>
      <Illustration artwork={ARTWORK_BY_SECTION[section]} height={80} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm, paddingLeft: spacing.xl },
  title: { flex: 1 },
});
