import type { CrisisCategory, CrisisSeverity } from './crisis-match.ts';
import type { SpellingScheme } from './fold-spelling.ts';

/** The content of one file in lexicons/. docs/crisis-detection.md describes the pattern syntax. */
export interface LexiconFile {
  classes?: Record<string, string[]>;
  rules?: RuleSource[];
}

export interface RuleSource {
  category: string;
  severity: string;
  /** "writer" or "other". When absent, the words around the match decide. */
  subject?: string;
  /** The name of a class whose presence near the match raises severity to high. */
  highWhen?: string;
  /** The name of a class that gives the match an everyday reading. Near it, severity is low. */
  lowWhen?: string;
  /** Further words change the meaning, as in "I want out of this class", so the match must end its clause. */
  mustEndClause?: boolean;
  /** The kind of suicide warning sign, such as "farewell". Two kinds in one short text are high. */
  warningSign?: string;
  /** The match is no risk alone, and counts only beside another. */
  needsOtherMatch?: boolean;
  /** A medical emergency stays high when it concerns another person. */
  isEmergency?: boolean;
  patterns: string[];
}

export interface LexiconSource {
  language: string;
  scheme: SpellingScheme;
  /** Matches a letter of the language's own script. Absent for the Latin alphabet. */
  script?: RegExp;
  files: LexiconFile[];
}

export interface Rule extends Omit<RuleSource, 'patterns'> {
  language: string;
  category: CrisisCategory;
  severity: CrisisSeverity;
}

/** A word, a stem, an ending, a phrase, a class or a rule. */
export interface GrammarSymbol {
  /** The patterns whose first element accepts this symbol. */
  productions: Production[];
  wordClass?: { language: string; name: string };
  rule?: Rule;
}

export interface PatternElement {
  symbols: Set<GrammarSymbol>;
  isOptional: boolean;
  /** The number of other words that may precede this element. */
  maxGapLength: number;
}

export interface Production {
  target: GrammarSymbol;
  remainingElements: PatternElement[];
  /** The language's negation class, which a gap never skips. */
  negation: GrammarSymbol;
}

export interface Vocabulary {
  words: Map<string, GrammarSymbol>;
  stems: Map<string, GrammarSymbol>;
  endings: Map<string, GrammarSymbol>;
}

export interface Grammar {
  exactWords: Map<string, GrammarSymbol>;
  vocabularies: Map<SpellingScheme, Vocabulary>;
}

/** The words of a sentence from index start up to, but not including, index end. */
export interface Span {
  symbol: GrammarSymbol;
  start: number;
  end: number;
}
