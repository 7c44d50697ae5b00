import {
  ADULT_AGE,
  convertClassificationToMatch,
  getAccountAge,
  getLocalDate,
  HOUR_MS,
  isExamSeason,
  mergeCrisisMatches,
  MINUTE_MS,
  type ChatMessage,
  type ChatMessageInput,
  type CrisisMatch,
} from '@wellness/domain';
import type { RateLimit } from '../../database/rate-limiter.ts';
import type { Caller } from '../../http/route-access.ts';
import type { Conversation } from '../../ports/ai-model.ts';
import type { ServerContext } from '../../server-context.ts';
import { decryptMessage, listRowsBeforeMessage, type MessageRow } from './message-repository.ts';
import type { Trigger } from './safety/triggers.ts';

const HISTORY_MESSAGE_COUNT = 8;
const MINOR_HISTORY_MS = 12 * HOUR_MS;
/** Far above typing speed. It bounds the model calls of a script, with or without Premium. */
const SEND_RATE_LIMIT: RateLimit = { name: 'chat-messages', maxCount: 60, windowMs: MINUTE_MS };

type Dependencies = Pick<ServerContext, 'database' | 'clock' | 'rateLimiter' | 'detectMessageRisk'>;

export interface Assessment {
  id: string;
  text: string;
  /** The earlier messages that the model may see, oldest first. */
  history: ChatMessage[];
  /** The message before this one, of any age. */
  previousRow: MessageRow | undefined;
  isExamSeason: boolean;
  trigger: Trigger | null;
  crisisMatch: CrisisMatch | null;
  classifierStatus: 'not_called' | 'succeeded' | 'failed';
}

export function getConversation({ history, text }: Assessment): Conversation {
  return { history: history.map((message) => ({ text: message.text, replyText: message.reply?.text ?? null })), text };
}

/** Loads the history and runs the checks that need no model. */
export async function assessMessage(
  { database, clock, rateLimiter, detectMessageRisk }: Dependencies,
  caller: Caller,
  { id, text, isNearOwnExam }: ChatMessageInput,
): Promise<Assessment> {
  const { userId, account } = caller;
  const [rows] = await Promise.all([
    listRowsBeforeMessage(database, userId, id, HISTORY_MESSAGE_COUNT),
    rateLimiter.consumeQuota(database, SEND_RATE_LIMIT, userId),
  ]);

  const now = clock.getCurrentTime();
  const maxAgeMs = getAccountAge(account, now) < ADULT_AGE ? MINOR_HISTORY_MS : Infinity;
  const history = rows
    .filter(({ createdAt }) => now.getTime() - createdAt.getTime() <= maxAgeMs)
    .map((row) => decryptMessage(caller, row))
    .reverse();

  const today = getLocalDate(now, account.timeZone);
  const season = {
    isExamSeason: isNearOwnExam || isExamSeason({ countryCode: account.countryCode, today, examDates: [] }),
  };
  const { trigger, crisisMatch } = await detectMessageRisk({ text, history, ...season, now });
  return { id, text, history, previousRow: rows[0], ...season, trigger, crisisMatch, classifierStatus: 'not_called' };
}

/** The model can only add risk. When it fails, the result of assessMessage stands. */
export async function addClassification(
  { aiModel, logger }: Pick<ServerContext, 'aiModel' | 'logger'>,
  assessment: Assessment,
): Promise<Assessment> {
  try {
    const match = convertClassificationToMatch(await aiModel.classifyCrisis(getConversation(assessment)), assessment);
    return {
      ...assessment,
      crisisMatch: mergeCrisisMatches([assessment.crisisMatch, match]),
      classifierStatus: 'succeeded',
    };
  } catch (error) {
    logger.warn({ err: error }, 'crisis classification failed');
    return { ...assessment, classifierStatus: 'failed' };
  }
}
