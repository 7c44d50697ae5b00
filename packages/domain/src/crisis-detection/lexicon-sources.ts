import type { LexiconSource } from './lexicon-types.ts';
import bengali from './lexicons/bn.json' with { type: 'json' };
import german from './lexicons/de.json' with { type: 'json' };
import englishContext from './lexicons/en-context.json' with { type: 'json' };
import englishDanger from './lexicons/en-danger.json' with { type: 'json' };
import englishDistress from './lexicons/en-distress.json' with { type: 'json' };
import englishSelfHarm from './lexicons/en-self-harm.json' with { type: 'json' };
import englishSuicide from './lexicons/en-suicide.json' with { type: 'json' };
import englishWords from './lexicons/en-words.json' with { type: 'json' };
import spanish from './lexicons/es.json' with { type: 'json' };
import french from './lexicons/fr.json' with { type: 'json' };
import hindi from './lexicons/hi.json' with { type: 'json' };
import indianLanguages from './lexicons/indian-languages.json' with { type: 'json' };
import italian from './lexicons/it.json' with { type: 'json' };
import kannada from './lexicons/kn.json' with { type: 'json' };
import marathi from './lexicons/mr.json' with { type: 'json' };
import dutch from './lexicons/nl.json' with { type: 'json' };
import polish from './lexicons/pl.json' with { type: 'json' };
import portuguese from './lexicons/pt.json' with { type: 'json' };
import tamil from './lexicons/ta.json' with { type: 'json' };
import telugu from './lexicons/te.json' with { type: 'json' };

export const LEXICON_SOURCES: LexiconSource[] = [
  {
    language: 'en',
    scheme: 'european',
    files: [englishContext, englishDanger, englishDistress, englishSelfHarm, englishSuicide, englishWords],
  },
  // The six Indian languages put the verb last, so they share rules and differ in the words of each class.
  { language: 'hi', scheme: 'hindiMarathi', files: [hindi, indianLanguages] },
  { language: 'mr', scheme: 'hindiMarathi', files: [marathi, indianLanguages] },
  { language: 'bn', scheme: 'bengali', files: [bengali, indianLanguages] },
  { language: 'ta', scheme: 'tamil', files: [tamil, indianLanguages] },
  { language: 'te', scheme: 'teluguKannada', files: [telugu, indianLanguages] },
  { language: 'kn', scheme: 'teluguKannada', files: [kannada, indianLanguages] },
  { language: 'de', scheme: 'european', files: [german] },
  { language: 'es', scheme: 'european', files: [spanish] },
  { language: 'fr', scheme: 'european', files: [french] },
  { language: 'it', scheme: 'european', files: [italian] },
  { language: 'nl', scheme: 'european', files: [dutch] },
  { language: 'pl', scheme: 'european', files: [polish] },
  { language: 'pt', scheme: 'european', files: [portuguese] },
];
