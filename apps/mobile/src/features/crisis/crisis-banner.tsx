import type { CrisisMatch } from '@wellness/domain';
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAnnouncement } from '../../ui/announce';
import { openHelp } from '../../ui/help-button';
import { useIsWindowShort } from '../../ui/progress-screen';
import { useTheme } from '../../ui/theme';
import { HotlineCard } from '../hotlines/hotline-card';
import { BannerFrame } from './banner-frame';
import { CompactBanner } from './compact-banner';
import { useCrisisStore } from './crisis-store';
import { DockedBannerFrame } from './docked-banner-frame';

/** A check-in or an editor closes as its text is checked, so the banner may start on a screen that is leaving. */
const NAVIGATION_DELAY_MS = 1000;
const EDITOR_PATHNAME = '/write';
const CHAT_PATHNAME = '/chat';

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

/** True when the full banner leaves enough height to read a conversation. */
function useHasSpaceInChat(): boolean {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isWindowShort = useIsWindowShort();
  const { isLargeText } = useTheme();
  return !isKeyboardVisible && !isWindowShort && !isLargeText;
}

export function CrisisBanner({ match }: { match: CrisisMatch }) {
  const { t } = useTranslation('crisis');
  const textKey = match.isOwnRisk ? match.primaryCategory : 'someone_else';
  const title = t(`banner.${textKey}.title`);
  const message = t(`banner.${textKey}.message`);
  const pathname = usePathname();
  const isOnFirstScreen = useIsOnFirstScreen(match, pathname);
  const hasSpaceInChat = useHasSpaceInChat();
  useAnnouncement(`${title}\n${message}`);

  const isInEditor = pathname === EDITOR_PATHNAME;
  const isInChat = pathname === CHAT_PATHNAME;
  if (!isOnFirstScreen || isInEditor || (isInChat && !hasSpaceInChat))
    return <CompactBanner categories={match.categories} isInEditor={isInEditor} onDismiss={hideBanner} />;

  const Frame = isInChat ? DockedBannerFrame : BannerFrame;
  return (
    <Frame>
      <HotlineCard
        title={title}
        message={message}
        categories={match.categories}
        link={{ label: t('moreHelp'), onPress: handleMoreHelp }}
        onDismiss={hideBanner}
      />
    </Frame>
  );
}
