import { foldSpelling } from './fold-spelling.ts';
import type { MatchedSentence, RuleMatch } from './match-lexicon.ts';

/** A short run of words within one sentence. */
export interface Segment {
  wordCount: number;
  hasLexiconMatch: boolean;
  isAboutFriend: boolean;
  /** Feature hashes, in the order of FEATURE_GROUP_VALUES. */
  featureGroups: number[][];
}

/** The value of one character n-gram, one word or word pair, one lexicon class, and one pair of classes. */
export const FEATURE_GROUP_VALUES = [0.5, 1, 2, 1];

const MAX_SEGMENT_WORD_COUNT = 16;
const MIN_NGRAM_LENGTH = 3;
const MAX_NGRAM_LENGTH = 5;
const MAX_CLASS_PAIR_DISTANCE = 8;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

function extendHash(hash: number, code: number): number {
  return Math.imul(hash ^ code, FNV_PRIME);
}

function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) hash = extendHash(hash, text.charCodeAt(index));
  return hash;
}

function hashNgrams(words: string[]): number[] {
  const text = ` ${words.join(' ')} `;
  const hashes: number[] = [];
  for (let start = 0; start < text.length; start += 1) {
    const end = Math.min(text.length, start + MAX_NGRAM_LENGTH);
    let hash = ~FNV_OFFSET_BASIS;
    for (let index = start; index < end; index += 1) {
      hash = extendHash(hash, text.charCodeAt(index));
      if (index - start + 1 >= MIN_NGRAM_LENGTH) hashes.push(hash);
    }
  }
  return hashes;
}

/** Hashes each unordered pair of values that are at most maxDistance apart. */
function hashPairs(hashes: number[], maxDistance: number): number[] {
  const pairHashes: number[] = [];
  hashes.forEach((first, index) => {
    for (const second of hashes.slice(index + 1, index + 1 + maxDistance)) {
      pairHashes.push(extendHash(Math.imul(Math.min(first, second), FNV_PRIME), Math.max(first, second)));
    }
  });
  return pairHashes;
}

function describeRuleMatch({ crisisMatch }: RuleMatch): string[] {
  return crisisMatch === null ? ['dismissed'] : [crisisMatch.primaryCategory, crisisMatch.severity];
}

/** romanizedText is one sentence with a space between words. classNamesByStart has an entry for each word. */
export function createClassifierSegments(romanizedText: string, classNamesByStart: string[][]): Segment[] {
  // One scheme for all languages lets a word share its features between native script and Latin letters.
  const sentenceWords = foldSpelling(romanizedText, 'hindiMarathi').split(' ');
  const segmentLength = Math.ceil(sentenceWords.length / Math.ceil(sentenceWords.length / MAX_SEGMENT_WORD_COUNT));
  const segments: Segment[] = [];
  for (let start = 0; start < sentenceWords.length; start += segmentLength) {
    const words = sentenceWords.slice(start, start + segmentLength);
    const wordHashes = words.map(hashText);
    // A class has one name in all languages, so what is learned about "@fear near @home" serves all of them.
    const classNames = new Set(classNamesByStart.slice(start, start + segmentLength).flat());
    const classHashes = [...classNames].map((name) => hashText(`@${name}`));
    segments.push({
      wordCount: words.length,
      hasLexiconMatch: classNames.has('low') || classNames.has('high'),
      isAboutFriend: classNames.has('friend') && !classNames.has('firstPerson'),
      featureGroups: [
        hashNgrams(words),
        [...wordHashes, ...hashPairs(wordHashes, 2)],
        classHashes,
        hashPairs(classHashes, MAX_CLASS_PAIR_DISTANCE),
      ],
    });
  }
  return segments;
}

export function listSegments(sentences: readonly MatchedSentence[]): Segment[] {
  return sentences.flatMap(({ romanizedText, spansByStart, ruleMatches }) => {
    const classNamesByStart = spansByStart.map((spans) => spans.flatMap(({ symbol }) => symbol.wordClass?.name ?? []));
    for (const ruleMatch of ruleMatches) classNamesByStart[ruleMatch.start]?.push(...describeRuleMatch(ruleMatch));
    return createClassifierSegments(romanizedText, classNamesByStart);
  });
}
