import { useAccount } from '../../data/services-context';
import { Screen } from '../../ui/screen';
import { WeekCard } from '../mood/week-card';
import { usePullToRefresh } from '../sync/use-pull-to-refresh';
import { AccountSection } from './account-section';
import { CareSection } from './care-section';
import { DataSection } from './data-section';
import { RoutineSection } from './routine-section';

export function YouScreen() {
  const { displayName } = useAccount();
  const refreshProps = usePullToRefresh();
  return (
    <Screen title={displayName} navigation="none" {...refreshProps}>
      <WeekCard />
      <CareSection />
      <RoutineSection />
      <AccountSection />
      <DataSection />
    </Screen>
  );
}
