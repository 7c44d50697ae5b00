import type { LexiconSource } from './lexicon-types.ts';
import bengaliCues from './lexicons/bn-cues.json' with { type: 'json' };
import bengaliSigns from './lexicons/bn-warning-signs.json' with { type: 'json' };
import bengali from './lexicons/bn.json' with { type: 'json' };
import german from './lexicons/de.json' with { type: 'json' };
import englishContext from './lexicons/en-context.json' with { type: 'json' };
import englishCues from './lexicons/en-cues.json' with { type: 'json' };
import englishDanger from './lexicons/en-danger.json' with { type: 'json' };
import englishDistress from './lexicons/en-distress.json' with { type: 'json' };
import englishSelfHarm from './lexicons/en-self-harm.json' with { type: 'json' };
import englishSuicide from './lexicons/en-suicide.json' with { type: 'json' };
import englishSigns from './lexicons/en-warning-signs.json' with { type: 'json' };
import englishWords from './lexicons/en-words.json' with { type: 'json' };
import spanish from './lexicons/es.json' with { type: 'json' };
import french from './lexicons/fr.json' with { type: 'json' };
import hindiCues from './lexicons/hi-cues.json' with { type: 'json' };
import hindiSigns from './lexicons/hi-warning-signs.json' with { type: 'json' };
import hindi from './lexicons/hi.json' with { type: 'json' };
import indianLanguages from './lexicons/indian-languages.json' with { type: 'json' };
import indianSigns from './lexicons/indian-warning-signs.json' with { type: 'json' };
import italian from './lexicons/it.json' with { type: 'json' };
import kannadaCues from './lexicons/kn-cues.json' with { type: 'json' };
import kannadaSigns from './lexicons/kn-warning-signs.json' with { type: 'json' };
import kannada from './lexicons/kn.json' with { type: 'json' };
import marathiCues from './lexicons/mr-cues.json' with { type: 'json' };
import marathiSigns from './lexicons/mr-warning-signs.json' with { type: 'json' };
import marathi from './lexicons/mr.json' with { type: 'json' };
import dutch from './lexicons/nl.json' with { type: 'json' };
import polish from './lexicons/pl.json' with { type: 'json' };
import portuguese from './lexicons/pt.json' with { type: 'json' };
import tamilCues from './lexicons/ta-cues.json' with { type: 'json' };
import tamilSigns from './lexicons/ta-warning-signs.json' with { type: 'json' };
import tamil from './lexicons/ta.json' with { type: 'json' };
import teluguCues from './lexicons/te-cues.json' with { type: 'json' };
import teluguSigns from './lexicons/te-warning-signs.json' with { type: 'json' };
import telugu from './lexicons/te.json' with { type: 'json' };

const INDIAN_RULE_FILES = [indianLanguages, indianSigns];

export const LEXICON_SOURCES: LexiconSource[] = [
  {
    language: 'en',
    scheme: 'european',
    files: [
      englishContext,
      englishCues,
      englishDanger,
      englishDistress,
      englishSelfHarm,
      englishSigns,
      englishSuicide,
      englishWords,
    ],
  },
  // The six Indian languages put the verb last, so they share rules and differ in the words of each class.
  {
    language: 'hi',
    script: /\p{Script=Devanagari}/u,
    scheme: 'hindiMarathi',
    files: [hindi, hindiCues, hindiSigns, ...INDIAN_RULE_FILES],
  },
  {
    language: 'mr',
    script: /\p{Script=Devanagari}/u,
    scheme: 'hindiMarathi',
    files: [marathi, marathiCues, marathiSigns, ...INDIAN_RULE_FILES],
  },
  {
    language: 'bn',
    script: /\p{Script=Bengali}/u,
    scheme: 'bengali',
    files: [bengali, bengaliCues, bengaliSigns, ...INDIAN_RULE_FILES],
  },
  {
    language: 'ta',
    script: /\p{Script=Tamil}/u,
    scheme: 'tamil',
    files: [tamil, tamilCues, tamilSigns, ...INDIAN_RULE_FILES],
  },
  {
    language: 'te',
    script: /\p{Script=Telugu}/u,
    scheme: 'teluguKannada',
    files: [telugu, teluguCues, teluguSigns, ...INDIAN_RULE_FILES],
  },
  {
    language: 'kn',
    script: /\p{Script=Kannada}/u,
    scheme: 'teluguKannada',
    files: [kannada, kannadaCues, kannadaSigns, ...INDIAN_RULE_FILES],
  },
  { language: 'de', scheme: 'european', files: [german] },
  { language: 'es', scheme: 'european', files: [spanish] },
  { language: 'fr', scheme: 'european', files: [french] },
  { language: 'it', scheme: 'european', files: [italian] },
  { language: 'nl', scheme: 'european', files: [dutch] },
  { language: 'pl', scheme: 'european', files: [polish] },
  { language: 'pt', scheme: 'european', files: [portuguese] },
];
