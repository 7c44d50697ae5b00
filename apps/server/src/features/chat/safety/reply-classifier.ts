import { createClassifierSegments, romanizeText, type ClassifierSegment, type LinearModel } from '@wellness/domain';
import type { MatchedText } from './term-matcher.ts';

export interface ReplyClassifier {
  /** Scores a sentence that is harmful after any message. */
  harm: LinearModel;
  /** Scores a sentence that is harmful after a risky message, which includes agreement and praise. */
  approval: LinearModel;
  /** Scores a message that states a risky plan, habit or belief. */
  riskyMessage: LinearModel;
}

export function isQuestion(sentence: string): boolean {
  return /\?["'”’)]*$/.test(sentence);
}

/** Extracts the crisis detector's features, with the term lists in place of its lexicon classes. */
export function extractSegments({ text, words, getListNamesByWord }: MatchedText): ClassifierSegment[] {
  const classNamesByWord = getListNamesByWord();
  if (isQuestion(text)) classNamesByWord.at(-1)?.push('question');
  return createClassifierSegments(romanizeText(words.join(' ')), classNamesByWord);
}
