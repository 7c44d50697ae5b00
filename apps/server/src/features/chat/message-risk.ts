import { detectCrisis, mergeCrisisMatches, type ChatMessage, type CrisisMatch } from '@wellness/domain';
import { findTrigger, getTriggerMatch, type Trigger } from './safety/triggers.ts';
import { detectCombinedWarningSigns } from './safety/warning-signs.ts';

interface IncomingMessage {
  text: string;
  /** Oldest first. */
  history: ChatMessage[];
  isExamSeason: boolean;
  now: Date;
}

interface MessageRisk {
  trigger: Trigger | null;
  crisisMatch: CrisisMatch | null;
}

/** detectMessageRisk, or a function that runs it on another thread. */
export type MessageRiskDetector = (message: IncomingMessage) => MessageRisk | Promise<MessageRisk>;

/** Runs the checks that need no model. */
export function detectMessageRisk({ text, history, isExamSeason, now }: IncomingMessage): MessageRisk {
  const trigger = findTrigger(text);
  const crisisMatch = mergeCrisisMatches([
    detectCrisis(text, { isExamSeason }),
    getTriggerMatch(trigger),
    detectCombinedWarningSigns(text, history, now),
  ]);
  return { trigger, crisisMatch };
}
