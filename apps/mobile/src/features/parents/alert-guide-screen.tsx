import { ALERT_GUIDE_STEPS } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { Card } from '../../ui/card';
import { TINTS } from '../../ui/colors';
import { Diamond } from '../../ui/diamond';
import { PageHeading } from '../../ui/headings';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { StepIllustration } from '../auth/step-illustration';
import { HotlineCard } from '../hotlines/hotline-card';
import { screeningArtworks } from '../screenings/screening-artworks';

function GuideStep({ step, index }: { step: (typeof ALERT_GUIDE_STEPS)[number]; index: number }) {
  const { t } = useTranslation(['consent-message', 'parents']);
  const { formatNumber } = useFormatters();
  return (
    <Row gap="md" align="flex-start">
      <Diamond size={40} color={TINTS[index]}>
        <Text variant="bodyStrong" maxScale={1}>
          {formatNumber(index + 1)}
        </Text>
      </Diamond>
      <Column style={styles.stepText}>
        <Text role="heading" variant="heading">
          {t(`guide.steps.${step}.title`)}
        </Text>
        <Text color="textSecondary">{t(`guide.steps.${step}.body`)}</Text>
        <Card style={styles.example}>
          <Text variant="caption" color="textSecondary">
            {t('parents:guide.example')}
          </Text>
          <Text variant="bodyStrong">{t(`guide.steps.${step}.example`)}</Text>
        </Card>
      </Column>
    </Row>
  );
}

export function AlertGuideScreen() {
  const { t } = useTranslation(['parents', 'consent-message']);
  return (
    <Screen>
      <StepIllustration artwork={screeningArtworks.twoCups} />
      <PageHeading title={t('consent-message:guide.title')} message={t('consent-message:guide.introduction')} />
      {ALERT_GUIDE_STEPS.map((step, index) => (
        <GuideStep key={step} step={step} index={index} />
      ))}
      <HotlineCard title={t('guide.hotlineTitle')} message={t('guide.hotlineMessage')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepText: { flex: 1, paddingTop: spacing.sm },
  example: { gap: spacing.xxs, paddingVertical: spacing.md },
});
