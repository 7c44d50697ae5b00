import type { ChatMessage } from '@wellness/domain';
import { createTermMatcher } from './safety/term-matcher.ts';

/** In order of priority. Each key is a term list. */
const EXERCISE_ID_BY_TOPIC = {
  panicTopic: 'physiological-sigh',
  sleepTopic: 'wind-down',
  angerTopic: 'stop-technique',
  focusTopic: 'just-start',
  selfCriticismTopic: 'kind-words',
  examTopic: 'exam-reframe',
  worryTopic: 'worry-window',
};
/** The number of replies after a card that have none. */
const CARD_INTERVAL = 3;

export type ChatTopic = keyof typeof EXERCISE_ID_BY_TOPIC;

export function findChatTopic(text: string): ChatTopic | undefined {
  return (Object.keys(EXERCISE_ID_BY_TOPIC) as ChatTopic[]).find(createTermMatcher(text));
}

/** The user's words select the exercise, so a model cannot put anything on a card. */
export function suggestExercise(text: string, history: readonly ChatMessage[]): string | null {
  const topic = findChatTopic(text);
  if (topic === undefined) return null;
  const exerciseId = EXERCISE_ID_BY_TOPIC[topic];
  const suggestedIds = history.map(({ reply }) => reply?.exerciseId);
  return suggestedIds.includes(exerciseId) || suggestedIds.slice(-CARD_INTERVAL).some(Boolean) ? null : exerciseId;
}
