import { detectCrisis, HOUR_MS, type ChatMessage, type CrisisMatch } from '@wellness/domain';

const RECENT_MESSAGE_COUNT = 3;

/**
 * Two warning signs of suicide in one short text are high, but in a chat they often arrive in separate messages.
 * Returns the high match of text together with the latest flagged message, if that was a low sign in the last hour.
 */
export function detectCombinedWarningSigns(text: string, history: ChatMessage[], now: Date): CrisisMatch | null {
  const flaggedMessage = history.slice(-RECENT_MESSAGE_COUNT).findLast(({ crisisMatch }) => crisisMatch !== null);
  if (!flaggedMessage?.crisisMatch || now.getTime() - Date.parse(flaggedMessage.createdAt) > HOUR_MS) return null;
  const { severity, isOwnRisk, categories } = flaggedMessage.crisisMatch;
  if (severity !== 'low' || !isOwnRisk || !categories.includes('suicidal_ideation')) return null;
  // The blank line keeps a phrase from matching across the messages. Exam season has no effect on a high match.
  const match = detectCrisis(`${flaggedMessage.text}\n\n${text}`, { isExamSeason: false });
  return match?.severity === 'high' ? match : null;
}
