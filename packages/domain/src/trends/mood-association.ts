import { MOODS, type Mood } from '../mood/index.ts';
import { getFisherPValue, type Proportion } from './fisher-test.ts';

const MIN_SAMPLE_SIZE = 5;
const MIN_MOOD_COUNT = 3;
const MIN_PROPORTION_DIFFERENCE = 0.2;

/** One check-in, or one day with the moods of all its check-ins. */
interface MoodObservation {
  moods: readonly Mood[];
}

/** mood occurred in group.count of group.total observations, and in others.count of the remaining others.total. */
export interface MoodAssociation {
  mood: Mood;
  group: Proportion;
  others: Proportion;
  pValue: number;
}

function getMoodProportion(observations: readonly MoodObservation[], mood: Mood): Proportion {
  return { count: observations.filter(({ moods }) => moods.includes(mood)).length, total: observations.length };
}

export function compareAssociations(first: MoodAssociation, second: MoodAssociation): number {
  return first.pValue - second.pValue;
}

/** Returns the mood that is most clearly more frequent in the group, or null when no mood meets every threshold. */
export function findMoodAssociation<Observation extends MoodObservation>(
  observations: readonly Observation[],
  isInGroup: (observation: Observation) => boolean,
  maxPValue: number,
): MoodAssociation | null {
  const groupObservations = observations.filter(isInGroup);
  const otherObservations = observations.filter((observation) => !isInGroup(observation));
  if (Math.min(groupObservations.length, otherObservations.length) < MIN_SAMPLE_SIZE) return null;

  const associations = MOODS.flatMap((mood) => {
    const group = getMoodProportion(groupObservations, mood);
    const others = getMoodProportion(otherObservations, mood);
    const difference = group.count / group.total - others.count / others.total;
    if (group.count < MIN_MOOD_COUNT || difference < MIN_PROPORTION_DIFFERENCE) return [];
    return { mood, group, others, pValue: getFisherPValue(group, others) };
  });
  return associations.sort(compareAssociations).find(({ pValue }) => pValue <= maxPValue) ?? null;
}
