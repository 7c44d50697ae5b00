import { getTimeOfDay } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';
import { Screen } from '../../ui/screen';
import { ExerciseSuggestions } from '../exercises/exercise-suggestions';
import { HealthSection } from '../health/health-section';
import { NotificationList } from '../notifications/notification-list';
import { FormerParentContactCard } from '../parents/former-parent-contact-card';
import { ParentNoteCard } from '../parents/parent-note-card';
import { PromptOfDayCard } from '../prompts/prompt-of-day-card';
import { usePullToRefresh } from '../sync/use-pull-to-refresh';
import { CheckInCard } from './check-in-card';
import { HomeHero } from './home-hero';
import { HomeSkeleton } from './home-skeleton';
import { useIsFirstSyncPending } from './use-is-first-sync-pending';

function HomeSections() {
  return (
    <>
      <CheckInCard />
      <NotificationList />
      <FormerParentContactCard />
      <ParentNoteCard />
      <ExerciseSuggestions />
      <HealthSection />
      <PromptOfDayCard />
    </>
  );
}

export function HomeScreen() {
  const { t } = useTranslation('common');
  const timeOfDay = getTimeOfDay(useCurrentTime(), useServices().clock.getTimeZone());
  const isFirstSyncPending = useIsFirstSyncPending();
  const refreshProps = usePullToRefresh();

  return (
    <Screen
      title={t('tabs.home')}
      navigation="none"
      hero={<HomeHero timeOfDay={timeOfDay} />}
      heroColorScheme={timeOfDay === 'night' ? 'dark' : 'light'}
      {...refreshProps}
    >
      {isFirstSyncPending ? <HomeSkeleton /> : <HomeSections />}
    </Screen>
  );
}
