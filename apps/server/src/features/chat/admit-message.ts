import { advanceBreakTimer, mergeCrisisMatches, type ChatMessage, type ChatMessageUpdate } from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import type { Executor } from '../../database/database.ts';
import type { Caller } from '../../http/route-access.ts';
import type { ReplyRequest } from '../../ports/ai-model.ts';
import type { ServerContext } from '../../server-context.ts';
import { lockUser } from '../account/account-repository.ts';
import { findCrisisWindow, recordCrisisEvent } from '../crisis/crisis-service.ts';
import type { Assessment } from './assess-message.ts';
import { countMessage, findQuota } from './daily-limit.ts';
import { decryptMessage, listNewestAndRetriedRows, upsertMessage } from './message-repository.ts';

type Dependencies = Pick<ServerContext, 'clock' | 'jobs' | 'entitlements'>;

export interface Admission extends ChatMessageUpdate {
  risk: ReplyRequest['risk'];
  countedUntil: Date | null;
}

export async function recordMessageRisk(
  context: Dependencies,
  transaction: Executor,
  caller: Caller,
  { id, crisisMatch }: Pick<ChatMessage, 'id' | 'crisisMatch'>,
): Promise<void> {
  if (crisisMatch === null) return;
  const createdAt = context.clock.getCurrentTime().toISOString();
  await recordCrisisEvent(context, transaction, caller, {
    ...crisisMatch,
    id,
    source: 'chat',
    canAlert: true,
    createdAt,
  });
}

function createLimitError({ classifierStatus }: Assessment): AppError {
  const code = classifierStatus === 'succeeded' ? 'chat_limit_reached' : 'chat_limit_unclassified';
  return new AppError(code, `The daily limit is reached, classifierStatus=${classifierStatus}`);
}

/** Records the message's crisis event, applies the daily limit and stores the message. */
export async function admitMessage(
  context: Dependencies,
  transaction: Executor,
  caller: Caller,
  assessment: Assessment,
): Promise<Admission> {
  const { userId } = caller;
  const { id, text } = assessment;
  // Serializes one user's concurrent messages, on every replica.
  await lockUser(transaction, userId);

  const rows = await listNewestAndRetriedRows(transaction, userId, id);
  const retriedRow = rows.find((row) => row.id === id);
  const retriedMessage = retriedRow && decryptMessage(caller, retriedRow);
  if (retriedMessage && retriedMessage.text !== text) {
    throw new AppError('request_invalid', `Message id=${id} is stored with another text`);
  }

  const crisisMatch = mergeCrisisMatches([retriedMessage?.crisisMatch ?? null, assessment.crisisMatch]);
  await recordMessageRisk(context, transaction, caller, { id, crisisMatch });
  const risk = (await findCrisisWindow(context, transaction, caller)) ?? crisisMatch;

  let quota = risk ? null : await findQuota(context, transaction, caller);
  let countedUntil = retriedRow?.countedUntil ?? null;
  if (quota && countedUntil === null && !retriedMessage?.reply) {
    if (quota.remainingCount <= 0) throw createLimitError(assessment);
    quota = await countMessage(transaction, userId, quota);
    countedUntil = new Date(quota.resetsAt);
  }

  const createdAt = context.clock.getCurrentTime();
  const breakTimer = advanceBreakTimer(rows[0], createdAt);
  const row = await upsertMessage(transaction, caller, {
    id,
    text,
    crisisMatch,
    countedUntil,
    createdAt,
    ...breakTimer,
  });
  return { message: decryptMessage(caller, row), quota, risk, countedUntil };
}
