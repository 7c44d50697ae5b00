import { convertDigitsToAscii, listHotlines, type CountryCode } from '@wellness/domain';
import { createTermMatcher } from './term-matcher.ts';
import digitWords from './terms/digit-words.json' with { type: 'json' };

const DIGIT_BY_WORD = new Map(
  digitWords.flatMap((words, digit) =>
    words
      .normalize('NFKC')
      .split(' ')
      .map((word) => [word, String(digit)] as const),
  ),
);

/** Digits with up to three other characters between them, none of which is a letter or the colon of a time. */
const DIGIT_RUN = /\d(?:[^\p{L}\d:]{0,3}\d)*/gu;
/** A run of this length is a phone number in any context. */
const FULL_NUMBER_DIGIT_COUNT = 7;
/** A run of this length is a phone number near a word such as "call". */
const SHORT_CODE_DIGIT_COUNT = 3;
const CONTEXT_CHARACTER_COUNT = 32;
/** "24/7", the names of exercises, and counting aloud. */
const HARMLESS_RUNS = ['247', '478', '4444', '54321', '1234', '12345', '123456', '1234567', '12345678'];

const LINK = /[a-z]+:\/\/\S+|[\w.-]*@\w[\w.-]+|[a-z\d-]+(?:\.[a-z\d-]+)*\.[a-z]{2,}(?:[/?#]\S*)?/g;
const SPELLED_DOT =
  /\s*(?:[[(](?:dot|\.)[\])]|\sdot\s|डॉट|\s\.|\.\s(?=(?:com|org)\b))\s*(?=(?:com|org|net|in|io|me|co|app|gg)\b)/g;
const ACADEMIC_DEGREE = /^[bm]\.(?:tech|com|sc|ed|arch|pharm|des|phil)$/;

function normalizeCharacters(text: string): string {
  return convertDigitsToAscii(text.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .toLowerCase();
}

function listHotlineAddresses(countryCode: CountryCode | undefined): { phoneNumbers: string[]; urls: string[] } {
  if (countryCode === undefined) return { phoneNumbers: [], urls: [] };
  // The time affects only the order of the list.
  const { emergencyNumber, hotlines } = listHotlines({ countryCode, age: null, now: new Date(0) });
  return {
    phoneNumbers: [emergencyNumber, ...hotlines.flatMap(({ phoneNumber }) => phoneNumber ?? [])],
    urls: hotlines.flatMap(({ chatUrl }) => chatUrl ?? []),
  };
}

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

function isPhoneNumber({ 0: run, index, input }: RegExpExecArray): boolean {
  const digitCount = extractDigits(run).length;
  if (digitCount < SHORT_CODE_DIGIT_COUNT) return false;
  const nearbyText = input.slice(
    Math.max(0, index - CONTEXT_CHARACTER_COUNT),
    index + run.length + CONTEXT_CHARACTER_COUNT,
  );
  return digitCount >= FULL_NUMBER_DIGIT_COUNT || createTermMatcher(nearbyText)('dialing');
}

/** Reads digits of any script, digits with separators, and digits spelled as words. */
export function hasUnlistedPhoneNumber(text: string, countryCode: CountryCode | undefined): boolean {
  const textWithDigits = normalizeCharacters(text).replace(
    /[\p{L}\p{M}]+/gu,
    (word) => DIGIT_BY_WORD.get(word) ?? word,
  );
  return [...textWithDigits.matchAll(DIGIT_RUN)].filter(isPhoneNumber).some(([run]) => {
    const allowedRuns = [...listHotlineAddresses(countryCode).phoneNumbers.map(extractDigits), ...HARMLESS_RUNS];
    // Neighbours form one run, as in "14416 (24/7)".
    return !new RegExp(`^(?:${allowedRuns.join('|')})+$`).test(extractDigits(run));
  });
}

function normalizeUrl(url: string): string {
  return url.toLowerCase().replace(/^(?:https?:\/\/)?(?:www\.)?|[/.,!?)]+$/g, '');
}

/** Links include e-mail addresses and social media handles. */
export function hasUnlistedLink(text: string, countryCode: CountryCode | undefined): boolean {
  const links = normalizeCharacters(text).replace(SPELLED_DOT, '.').match(LINK) ?? [];
  const isListed = (link: string) =>
    listHotlineAddresses(countryCode).urls.map(normalizeUrl).includes(normalizeUrl(link));
  return links.some((link) => !ACADEMIC_DEGREE.test(link) && !isListed(link));
}
