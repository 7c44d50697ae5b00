import type { CrisisMatch } from '@wellness/domain';
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../ui/announce';
import { openHelp } from '../../ui/help-button';
import { HotlineCard } from '../hotlines/hotline-card';
import { BannerFrame } from './banner-frame';
import { CompactBanner } from './compact-banner';
import { useCrisisStore } from './crisis-store';

/** A check-in or an editor closes as its text is checked, so the banner may start on a screen that is leaving. */
const NAVIGATION_DELAY_MS = 1000;
const EDITOR_PATHNAME = '/write';
/** Here the full banner would cover the text that the user is writing or answering. */
const TEXT_ENTRY_PATHNAMES = ['/chat', EDITOR_PATHNAME];

function hideBanner(): void {
  useCrisisStore.setState({ bannerMatch: null });
}

function handleMoreHelp(): void {
  hideBanner();
  openHelp();
}

/** True on the screen where the banner for match was first readable. */
function useIsOnFirstScreen(match: CrisisMatch, pathname: string): boolean {
  const [origin, setOrigin] = useState<{ match: CrisisMatch; pathname: string } | null>(null);
  const hasOrigin = origin?.match === match;

  useEffect(() => {
    if (hasOrigin) return;
    const timeoutId = setTimeout(() => setOrigin({ match, pathname }), NAVIGATION_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [hasOrigin, match, pathname]);

  return !hasOrigin || origin.pathname === pathname;
}

export function CrisisBanner({ match }: { match: CrisisMatch }) {
  const { t } = useTranslation('crisis');
  const textKey = match.isOwnRisk ? match.primaryCategory : 'someone_else';
  const title = t(`banner.${textKey}.title`);
  const message = t(`banner.${textKey}.message`);
  const pathname = usePathname();
  const isOnFirstScreen = useIsOnFirstScreen(match, pathname);
  useAnnouncement(`${title}\n${message}`);

  if (!isOnFirstScreen || TEXT_ENTRY_PATHNAMES.includes(pathname))
    return (
      <CompactBanner categories={match.categories} isInEditor={pathname === EDITOR_PATHNAME} onDismiss={hideBanner} />
    );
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
