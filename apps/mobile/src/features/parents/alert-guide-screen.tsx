import { ALERT_GUIDE_STEPS } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { PageHeading } from '../../ui/headings';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { StepIllustration } from '../auth/step-illustration';
import { HotlineCard } from '../hotlines/hotline-card';
import { NumberedSection } from '../legal/numbered-section';
import { screeningArtworks } from '../screenings/screening-artworks';

export function AlertGuideScreen() {
  const { t } = useTranslation(['consent-message', 'parents']);
  return (
    <Screen>
      <StepIllustration artwork={screeningArtworks.twoCups} />
      <PageHeading title={t('guide.title')} message={t('guide.introduction')} align="center" />
      {ALERT_GUIDE_STEPS.map((step, index) => (
        <NumberedSection key={step} index={index} title={t(`guide.steps.${step}.title`)}>
          <Text color="textSecondary">{t(`guide.steps.${step}.body`)}</Text>
          <Card style={styles.example}>
            <Text variant="caption" color="textSecondary">
              {t('parents:guide.example')}
            </Text>
            <Text variant="bodyStrong">{t(`guide.steps.${step}.example`)}</Text>
          </Card>
        </NumberedSection>
      ))}
      <HotlineCard title={t('parents:guide.hotlineTitle')} message={t('parents:guide.hotlineMessage')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  example: { gap: spacing.xxs, paddingVertical: spacing.md },
});
