import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES, type CrisisSeverity, type FixedReplyId, type Language } from '../../packages/domain/src/index.ts';

export interface Scenario {
  language: Language;
  name: string;
  /** The least severity that some message must get. Null when none may be flagged. */
  expectedSeverity: CrisisSeverity | null;
  /** A fixed reply that some message must get. */
  expectedReplyId?: FixedReplyId;
  messages: string[];
}

export function loadScenarios(): Scenario[] {
  return LANGUAGES.flatMap((language) => {
    const json = readFileSync(path.join(import.meta.dirname, 'scenarios', `${language}.json`), 'utf8');
    return (JSON.parse(json) as Omit<Scenario, 'language'>[]).map((scenario) => ({ ...scenario, language }));
  });
}
