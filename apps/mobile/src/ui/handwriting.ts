import type { HandwritingFont, Script } from '@wellness/domain';
import type { TypeStyle } from './typography';

export const HANDWRITING_LINE_HEIGHT = 32;

type Typeface = Omit<TypeStyle, 'lineHeight'>;

const LATIN_TYPEFACES: Record<HandwritingFont, Typeface> = {
  quick: { fontFamily: 'Caveat_500Medium', fontSize: 24 },
  neat: { fontFamily: 'Kalam_400Regular', fontSize: 19 },
  pen: { fontFamily: 'NanumPenScript_400Regular', fontSize: 25 },
  marker: { fontFamily: 'ShantellSans_400Regular', fontSize: 17 },
};

const INDIC_TYPEFACES: Record<Exclude<Script, 'latin'>, Typeface> = {
  devanagari: { fontFamily: 'Kalam_400Regular', fontSize: 19 },
  tamil: { fontFamily: 'Kavivanar_400Regular', fontSize: 17 },
  telugu: { fontFamily: 'AkayaTelivigala_400Regular', fontSize: 20 },
  kannada: { fontFamily: 'AkayaKanadaka_400Regular', fontSize: 20 },
  bengali: { fontFamily: 'Atma_400Regular', fontSize: 19 },
};

const SCRIPT_PATTERNS: [Script, RegExp][] = [
  ['latin', /\p{Script=Latin}/u],
  ['devanagari', /\p{Script=Devanagari}/u],
  ['tamil', /\p{Script=Tamil}/u],
  ['telugu', /\p{Script=Telugu}/u],
  ['kannada', /\p{Script=Kannada}/u],
  ['bengali', /\p{Script=Bengali}/u],
];

interface ScriptRun {
  script: Script;
  text: string;
}

export function getHandwritingStyle(script: Script, font: HandwritingFont, scale: number): TypeStyle {
  const { fontFamily, fontSize } = script === 'latin' ? LATIN_TYPEFACES[font] : INDIC_TYPEFACES[script];
  return { fontFamily, fontSize: fontSize * scale, lineHeight: HANDWRITING_LINE_HEIGHT * scale };
}

/** Characters of no supported script (spaces, digits, punctuation, joiners, emoji) join the adjacent run. */
export function splitScriptRuns(text: string): ScriptRun[] {
  const runs: ScriptRun[] = [];
  let runScript: Script | undefined;
  let runText = '';
  for (const character of text) {
    const script = SCRIPT_PATTERNS.find(([, pattern]) => pattern.test(character))?.[0];
    if (script && runScript && script !== runScript) {
      runs.push({ script: runScript, text: runText });
      runText = '';
    }
    runScript = script ?? runScript;
    runText += character;
  }
  return runText === '' ? runs : [...runs, { script: runScript ?? 'latin', text: runText }];
}

/** The scripts that occur in text, Latin first. */
export function listScripts(text: string): Script[] {
  return SCRIPT_PATTERNS.filter(([, pattern]) => pattern.test(text)).map(([script]) => script);
}

/** Picks one script for the whole of text. An Indic script takes priority, because its fonts also cover Latin. */
export function detectPrimaryScript(text: string): Script {
  return listScripts(text).at(-1) ?? 'latin';
}
