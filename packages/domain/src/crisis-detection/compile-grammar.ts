import { CRISIS_CATEGORIES, CRISIS_SEVERITIES } from './crisis-match.ts';
import { foldSpelling } from './fold-spelling.ts';
import type {
  Grammar,
  GrammarSymbol,
  LexiconSource,
  PatternElement,
  Rule,
  RuleSource,
  Vocabulary,
} from './lexicon-types.ts';
import { normalizeLetters } from './normalize-text.ts';
import { romanizeText } from './romanize-text.ts';

function getOrCreateSymbol(symbols: Map<string, GrammarSymbol>, key: string): GrammarSymbol {
  let symbol = symbols.get(key);
  if (symbol === undefined) {
    symbol = { productions: [] };
    symbols.set(key, symbol);
  }
  return symbol;
}

function parseRule({ patterns, ...source }: RuleSource, language: string): Rule {
  const category = CRISIS_CATEGORIES.find((name) => name === source.category);
  const severity = CRISIS_SEVERITIES.find((name) => name === source.severity);
  if (category === undefined || severity === undefined) {
    throw new RangeError(`Invalid category=${source.category} or severity=${source.severity} in language=${language}`);
  }
  return { ...source, language, category, severity };
}

function addLexicon(grammar: Grammar, classes: Map<string, GrammarSymbol>, lexicon: LexiconSource): void {
  const { language, scheme, files } = lexicon;
  const vocabulary: Vocabulary = grammar.vocabularies.get(scheme) ?? {
    words: new Map(),
    stems: new Map(),
    endings: new Map(),
  };
  grammar.vocabularies.set(scheme, vocabulary);

  function getClassSymbol(name: string): GrammarSymbol {
    return getOrCreateSymbol(classes, name.includes('.') ? name : `${language}.${name}`);
  }

  function getTermSymbol(term: string): GrammarSymbol {
    if (term.includes('_')) {
      const phrase: GrammarSymbol = { productions: [] };
      addProduction(phrase, term.split('_'));
      return phrase;
    }
    if (term[0] === '@') return getClassSymbol(term.slice(1));
    if (term[0] === '=') return getOrCreateSymbol(grammar.exactWords, term.slice(1));
    if (term[0] === '*') return getOrCreateSymbol(vocabulary.endings, term.slice(1));
    if (term.endsWith('*')) return getOrCreateSymbol(vocabulary.stems, term.slice(0, -1));
    return getOrCreateSymbol(vocabulary.words, term);
  }

  function addProduction(target: GrammarSymbol, parts: string[]): void {
    const elements: PatternElement[] = [];
    let maxGapLength = 0;
    for (const part of parts) {
      if (part[0] === '~') {
        maxGapLength = Number(part.slice(1));
        continue;
      }
      const isOptional = part.endsWith('?');
      const terms = (isOptional ? part.slice(0, -1) : part).split('|');
      elements.push({ symbols: new Set(terms.map(getTermSymbol)), isOptional, maxGapLength });
      maxGapLength = 0;
    }
    const firstElement = elements.shift();
    if (firstElement === undefined || firstElement.isOptional) {
      throw new SyntaxError(`The first element of pattern "${parts.join(' ')}" in language=${language} is optional`);
    }
    const production = { target, remainingElements: elements, negation };
    for (const symbol of firstElement.symbols) symbol.productions.push(production);
  }

  function addPatterns(target: GrammarSymbol, patterns: string[]): void {
    // Class names and exact words are put back after one fold of all patterns, which is faster than a fold per word.
    const literals: string[] = [];
    const template = patterns.join('\n').replace(/[@=][^ |_?\n]+/g, (literal) => {
      literals.push(literal[0] === '=' ? normalizeLetters(literal) : literal);
      return '%';
    });
    const foldedPatterns = foldSpelling(romanizeText(normalizeLetters(template)), scheme)
      .replace(/%/g, () => literals.shift() ?? '')
      .split('\n');
    for (const pattern of foldedPatterns) addProduction(target, pattern.split(' '));
  }

  const negation = getClassSymbol('negation');
  for (const file of files) {
    for (const [name, patterns] of Object.entries(file.classes ?? {})) {
      const symbol = getClassSymbol(name);
      symbol.wordClass = { language, name };
      addPatterns(symbol, patterns);
    }
    for (const source of file.rules ?? []) {
      addPatterns({ productions: [], rule: parseRule(source, language) }, source.patterns);
    }
  }
}

export function compileGrammar(lexicons: readonly LexiconSource[]): Grammar {
  const grammar: Grammar = { exactWords: new Map(), vocabularies: new Map() };
  const classes = new Map<string, GrammarSymbol>();
  for (const lexicon of lexicons) addLexicon(grammar, classes, lexicon);
  return grammar;
}
