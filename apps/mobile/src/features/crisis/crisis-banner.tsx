import type { CrisisMatch } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../ui/announce';
import { openHelp } from '../../ui/help-button';
import { HotlineCard } from '../hotlines/hotline-card';
import { BannerFrame } from './banner-frame';
import { useCrisisStore } from './crisis-store';

function hideBanner(): void {
  useCrisisStore.setState({ bannerMatch: null });
}

function handleMoreHelp(): void {
  hideBanner();
  openHelp();
}

export function CrisisBanner({ match }: { match: CrisisMatch }) {
  const { t } = useTranslation('crisis');
  const textKey = match.isOwnRisk ? match.primaryCategory : 'someone_else';
  const title = t(`banner.${textKey}.title`);
  const message = t(`banner.${textKey}.message`);
  useAnnouncement(`${title}\n${message}`);

  return (
    <BannerFrame>
      <HotlineCard
        title={title}
        message={message}
        categories={match.categories}
        link={{ label: t('moreHelp'), onPress: handleMoreHelp }}
        onDismiss={hideBanner}
      />
    </BannerFrame>
  );
}
