import { MINIMUM_AGE, type CountryCode } from '../account/index.ts';
import type { CrisisCategory } from '../crisis-detection/crisis-match.ts';
import directory from './hotline-directory.json' with { type: 'json' };
import type { Hotline, HotlineTopic } from './hotline.ts';
import { findHotlineOpeningPeriod } from './opening-hours.ts';

interface DirectoryEntry extends Omit<Hotline, 'id' | 'phoneNumber' | 'timeZone' | 'isOpen' | 'isRelevant'> {
  phoneNumber?: string;
  /** Default: the time zone of the country. */
  timeZone?: string;
}

interface CountryDirectory {
  emergencyNumber: string;
  timeZone: string;
  hotlines: DirectoryEntry[];
}

interface HotlineQuery {
  countryCode: CountryCode;
  /** Null when the age is unknown, which excludes no line. */
  age: number | null;
  now: Date;
  /** Most urgent first. */
  categories?: readonly CrisisCategory[];
}

export interface HotlineList {
  emergencyNumber: string;
  hotlines: Hotline[];
}

const DIRECTORY_BY_COUNTRY = directory.countries as Record<CountryCode, CountryDirectory>;

const SPECIALIST_TOPIC_BY_CATEGORY: Partial<Record<CrisisCategory, HotlineTopic>> = {
  abuse: 'abuse',
  substance: 'substance',
  eating: 'eating',
  bullying: 'youth',
};

function listRelevantTopics({ age, categories = [] }: HotlineQuery): HotlineTopic[] {
  const categoryTopics = categories.map((category) => SPECIALIST_TOPIC_BY_CATEGORY[category] ?? 'crisis');
  const isChild = age !== null && age < MINIMUM_AGE;
  return isChild ? ['youth', ...categoryTopics, 'crisis'] : [...categoryTopics, 'crisis'];
}

function isAgeEligible({ minAge = 0, maxAge = Infinity }: DirectoryEntry, age: number | null): boolean {
  return age === null || (age >= minAge && age <= maxAge);
}

/** Lists the lines that serve age: open lines first, then by relevance of topic, then in directory order. */
export function listHotlines(query: HotlineQuery): HotlineList {
  const { countryCode, age, now } = query;
  const country = DIRECTORY_BY_COUNTRY[countryCode];
  const relevantTopics = listRelevantTopics(query);

  function getTopicRank({ topics }: Pick<Hotline, 'topics'>): number {
    const index = relevantTopics.findIndex((topic) => topics.includes(topic));
    return index === -1 ? relevantTopics.length : index;
  }

  const hotlines = country.hotlines
    .filter((entry) => isAgeEligible(entry, age))
    .map(({ phoneNumber = null, timeZone = country.timeZone, ...entry }) => ({
      ...entry,
      id: `${countryCode}/${entry.channel}/${entry.chatUrl ?? phoneNumber}`,
      phoneNumber,
      timeZone,
      isOpen:
        entry.openingHours === 'always' || findHotlineOpeningPeriod(entry.openingHours, timeZone, now) !== undefined,
      isRelevant: getTopicRank(entry) < relevantTopics.length,
    }))
    .sort((a, b) => Number(b.isOpen) - Number(a.isOpen) || getTopicRank(a) - getTopicRank(b));
  return { emergencyNumber: country.emergencyNumber, hotlines };
}
