import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { artworks } from '../../ui/artworks';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { StateView } from '../../ui/state-view';
import { useIsInCrisisWindow } from '../crisis/use-crisis-window';
import { HotlineCard } from '../hotlines/hotline-card';
import source from './mood-lanes.svg';

const MOOD_LANES_ARTWORK = { source, aspectRatio: 200 / 160 };

/** In a crisis window, a helpline replaces every mention of Premium. */
export function TrendsPaywall() {
  const { t } = useTranslation('trends');
  const isInCrisisWindow = useIsInCrisisWindow();
  const journalButton = (
    <Button variant="secondary" label={t('paywall.journal')} onPress={() => router.dismissTo('/journal')} />
  );

  if (isInCrisisWindow) {
    return (
      <StateView
        kind="empty"
        artwork={artworks.emptyTrends}
        title={t('crisisWindow.title')}
        message={t('crisisWindow.message')}
      >
        <Column gap="md">
          <HotlineCard title={t('crisisWindow.hotlineTitle')} />
          {journalButton}
        </Column>
      </StateView>
    );
  }

  return (
    <StateView kind="empty" artwork={MOOD_LANES_ARTWORK} title={t('paywall.title')} message={t('paywall.message')}>
      <Column>
        <Button label={t('paywall.premium')} onPress={() => router.push('/premium')} />
        {journalButton}
        <Button
          variant="link"
          label={t('paywall.schoolCode')}
          onPress={() => router.push('/premium?sheet=school-code')}
        />
      </Column>
    </StateView>
  );
}
