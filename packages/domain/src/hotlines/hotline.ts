export type HotlineChannel = 'call' | 'text' | 'chat';

export type HotlineTopic =
  | 'crisis'
  | 'youth'
  | 'abuse'
  | 'dating_abuse'
  | 'domestic_abuse'
  | 'sexual_abuse'
  | 'abuse_of_women'
  | 'eating'
  | 'substance'
  | 'lgbtq'
  | 'first_nations';

type HotlineLanguage = 'cy' | 'de' | 'en' | 'es' | 'et' | 'fi' | 'fr' | 'mt' | 'nl' | 'ru' | 'sv';

export interface HotlineOpeningPeriod {
  /** The days on which the period starts, from 1 (Monday) to 7 (Sunday). Default: every day. */
  weekdays?: number[];
  /** HH:MM. The period ends on the next day when to is before from. */
  from: string;
  to: string;
}

export type HotlineOpeningHours = 'always' | 'unknown' | HotlineOpeningPeriod[];

export interface Hotline {
  id: string;
  /** Absent when the source gives no name. The first topic then names the line. */
  name?: string;
  channel: HotlineChannel;
  /** As the operator prints it. Null for a web chat. */
  phoneNumber: string | null;
  /** Present when channel is 'chat'. */
  chatUrl?: string;
  smsKeyword?: string;
  openingHours: HotlineOpeningHours;
  timeZone: string;
  /** False when openingHours is 'unknown'. */
  isOpen: boolean;
  /** False for a specialist line on a topic that the query did not ask for. */
  isRelevant: boolean;
  /** Default: the languages of the country. */
  languages?: HotlineLanguage[];
  /** For a line with too many languages to list. */
  languageCount?: number;
  /** Set only where the line's operator states that the number is toll-free. */
  isFree?: boolean;
  /** Both limits are inclusive. */
  minAge?: number;
  maxAge?: number;
  topics: [HotlineTopic, ...HotlineTopic[]];
  /** A key of `sources` in hotline-directory.json. */
  source: string;
}
