import type { ScreeningTool } from '@wellness/domain';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

const CSSRS_BEHAVIOR_ITEM_INDEX = 5;

type InstrumentKey = Extract<ParseKeys<'screenings'>, `instruments.${string}`>;

export interface InstrumentText {
  /** The published English wording, which every language shows. */
  wording: string;
  /** An unvalidated translation. Undefined in English. */
  readingAid: string | undefined;
}

function getInstructionKey(tool: ScreeningTool, itemIndex: number): string {
  if (tool !== 'cssrs' || itemIndex < CSSRS_BEHAVIOR_ITEM_INDEX) return 'instruction';
  // The three-month question refers to item 6, which is repeated above it.
  return itemIndex === CSSRS_BEHAVIOR_ITEM_INDEX ? 'lifetimeInstruction' : 'items.item6';
}

export function useItemText(tool: ScreeningTool) {
  const { t } = useTranslation('screenings');

  function getText(relativeKey: string): InstrumentText {
    const key = `instruments.${tool}.${relativeKey}` as InstrumentKey;
    const wording = t(key, { lng: 'en' });
    const translation = t(key);
    return { wording, readingAid: translation === wording ? undefined : translation };
  }

  return {
    getInstructionText: (itemIndex: number) => getText(getInstructionKey(tool, itemIndex)),
    getQuestionText: (itemIndex: number) => getText(`items.item${itemIndex + 1}`),
    getAnswerText: (answer: number) => getText(`answers.value${answer}`),
  };
}
