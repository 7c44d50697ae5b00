import { getAccountAge, getAgeGroup, type AgeGroup } from '@wellness/domain';
import { useAccount } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';

export function useAgeGroup(): AgeGroup {
  return getAgeGroup(getAccountAge(useAccount(), useCurrentTime()));
}
