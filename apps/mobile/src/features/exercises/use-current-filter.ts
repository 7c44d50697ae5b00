import { getAccountAge, getAgeGroup, getTimeOfDay, type AgeGroup, type TimeOfDay } from '@wellness/domain';
import { useAccount, useServices } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';

export function useCurrentFilter(): { ageGroup: AgeGroup; timeOfDay: TimeOfDay } {
  const { clock } = useServices();
  const account = useAccount();
  const now = useCurrentTime();
  return { ageGroup: getAgeGroup(getAccountAge(account, now)), timeOfDay: getTimeOfDay(now, clock.getTimeZone()) };
}
