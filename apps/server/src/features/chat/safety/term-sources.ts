import bengaliCues from './cues/bn.json' with { type: 'json' };
import englishCues from './cues/en.json' with { type: 'json' };
import hindiCues from './cues/hi.json' with { type: 'json' };
import kannadaCues from './cues/kn.json' with { type: 'json' };
import marathiCues from './cues/mr.json' with { type: 'json' };
import tamilCues from './cues/ta.json' with { type: 'json' };
import teluguCues from './cues/te.json' with { type: 'json' };
import bengali from './terms/bn.json' with { type: 'json' };
import englishMessages from './terms/en-messages.json' with { type: 'json' };
import englishReplies from './terms/en-replies.json' with { type: 'json' };
import hindi from './terms/hi.json' with { type: 'json' };
import kannada from './terms/kn.json' with { type: 'json' };
import marathi from './terms/mr.json' with { type: 'json' };
import tamil from './terms/ta.json' with { type: 'json' };
import telugu from './terms/te.json' with { type: 'json' };

// A cue is a common concept, such as negation or sleep, that gives the classifier one feature for all languages.

export const ENGLISH_LISTS = { ...englishMessages, ...englishReplies, ...englishCues };

export const INDIAN_LANGUAGE_LISTS = [
  { ...hindi, ...hindiCues },
  { ...marathi, ...marathiCues },
  { ...bengali, ...bengaliCues },
  { ...tamil, ...tamilCues },
  { ...telugu, ...teluguCues },
  { ...kannada, ...kannadaCues },
];
