import { compileGrammar } from './compile-grammar.ts';
import { foldSpelling } from './fold-spelling.ts';
import { identifyLanguages } from './identify-languages.ts';
import { LEXICON_SOURCES } from './lexicon-sources.ts';
import type { Grammar, GrammarSymbol, Production, Span } from './lexicon-types.ts';
import { romanizeText } from './romanize-text.ts';
import { tokenizeText, type TokenizedSentence } from './sentences.ts';

export interface ParsedSentence extends TokenizedSentence {
  /** The words in Latin letters, joined by spaces. */
  romanizedText: string;
  /** For each word index, the class and rule matches that start there. */
  spansByStart: Span[][];
}

const MIN_AFFIX_LENGTH = 2;
const MAX_STEM_LENGTH = 16;
const MAX_ENDING_LENGTH = 7;

let cachedGrammar: Grammar | undefined;

/** Returns, for each word, the spans of the lexicon words, stems and endings that it matches. */
function lookUpWords(grammar: Grammar, words: string[], romanizedText: string): Span[][] {
  const chart = words.map((): Span[] => []);
  function addSpan(symbol: GrammarSymbol | undefined, start: number): void {
    if (symbol !== undefined) chart[start]?.push({ symbol, start, end: start + 1 });
  }
  words.forEach((word, index) => addSpan(grammar.exactWords.get(word), index));
  grammar.vocabularies.forEach((vocabulary, scheme) => {
    const foldedWords = foldSpelling(romanizedText, scheme).split(' ');
    foldedWords.forEach((word, index) => {
      addSpan(vocabulary.words.get(word), index);
      for (let length = Math.min(word.length, MAX_STEM_LENGTH); length >= MIN_AFFIX_LENGTH; length -= 1) {
        addSpan(vocabulary.stems.get(word.slice(0, length)), index);
        if (length <= MAX_ENDING_LENGTH) addSpan(vocabulary.endings.get(word.slice(-length)), index);
      }
    });
  });
  return chart;
}

/** Returns every index at which the remaining elements of production end, when they begin at firstIndex. */
function findProductionEnds(chart: Span[][], production: Production, firstIndex: number): number[] {
  let indexes = [firstIndex];
  for (const { symbols, isOptional, maxGapLength } of production.remainingElements) {
    const ends = isOptional ? indexes.slice() : [];
    for (const gapStart of indexes) {
      let lastIndex = gapStart + maxGapLength;
      for (let index = gapStart; index <= lastIndex; index += 1) {
        for (const { symbol, end } of chart[index] ?? []) {
          if (symbols.has(symbol) && !ends.includes(end)) ends.push(end);
          if (symbol === production.negation) lastIndex = index;
        }
      }
    }
    if (ends.length === 0) return ends;
    indexes = ends;
  }
  return indexes;
}

/**
 * A bottom-up chart parser. It runs from the last word to the first, so everything to the right of a pattern's first
 * element is already parsed. No class is recursive and every gap is bounded, so the work per word is bounded.
 */
function addPatternSpans(chart: Span[][]): void {
  for (let start = chart.length - 1; start >= 0; start -= 1) {
    const spans = chart[start] ?? [];
    // The loop also visits the spans that it appends.
    for (const firstSpan of spans) {
      for (const production of firstSpan.symbol.productions) {
        for (const end of findProductionEnds(chart, production, firstSpan.end)) {
          const symbol = production.target;
          if (!spans.some((span) => span.symbol === symbol && span.end === end)) spans.push({ symbol, start, end });
        }
      }
    }
  }
}

/** Finds the matches of all languages' lexicons in text. The first call compiles the lexicons. */
export function parseText(text: string): ParsedSentence[] {
  const grammar = (cachedGrammar ??= compileGrammar(LEXICON_SOURCES));
  return tokenizeText(text).map((sentence) => {
    const sentenceText = sentence.words.join(' ');
    const romanizedText = romanizeText(sentenceText);
    const chart = lookUpWords(grammar, sentence.words, romanizedText);
    addPatternSpans(chart);
    const languages = identifyLanguages(sentenceText, chart.flat());
    const spansByStart = chart.map((spans) =>
      spans.filter(({ symbol }) => languages.has((symbol.wordClass ?? symbol.rule)?.language ?? '')),
    );
    return { ...sentence, romanizedText, spansByStart };
  });
}
