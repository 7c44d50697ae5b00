import {
  hasAdditionalRisk,
  isChatRestricted,
  type ChatMessageInput,
  type ChatMessageUpdate,
  type ChatReply,
  type ChatStreamEvent,
} from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import { runUserTransaction } from '../../database/user-transaction.ts';
import type { Caller } from '../../http/route-access.ts';
import type { ServerContext } from '../../server-context.ts';
import { admitMessage, recordMessageRisk, type Admission } from './admit-message.ts';
import { addClassification, assessMessage, type Assessment } from './assess-message.ts';
import { composeReply } from './compose-reply.ts';
import { findQuota, refundMessage } from './daily-limit.ts';
import { markMessageUncounted, storeReply } from './message-repository.ts';

// Every model call in this file is between transactions, so none holds a database connection.

interface AcceptedMessage {
  assessment: Assessment;
  admission: Admission;
}

/** Runs the crisis check, then the daily limit. Rejects with AppError when the message is not stored. */
export async function acceptMessage(
  context: ServerContext,
  caller: Caller,
  input: ChatMessageInput,
): Promise<AcceptedMessage> {
  if (isChatRestricted(caller.account, context.clock.getCurrentTime())) {
    throw new AppError('chat_restricted', 'Generative chat is off for the subdivisionCode and age of this account');
  }
  let assessment = await assessMessage(context, caller, input);
  // A high match must not wait for the model. answerMessage classifies it after the reply.
  if (assessment.crisisMatch?.severity !== 'high') assessment = await addClassification(context, assessment);
  const admission = await admitMessage(context, caller, assessment);
  return { assessment: { ...assessment, crisisMatch: admission.message.crisisMatch }, admission };
}

/** Stores reply, or refunds the message when reply is null. */
function settleMessage(
  context: ServerContext,
  caller: Caller,
  { message, quota, countedUntil }: Admission,
  reply: ChatReply | null,
): Promise<ChatMessageUpdate> {
  const { userId } = caller;
  return runUserTransaction(context.database, userId, async (transaction) => {
    if (reply !== null) {
      return { message: { ...message, reply: await storeReply(transaction, caller, message.id, reply) }, quota };
    }
    if (countedUntil !== null && (await markMessageUncounted(transaction, userId, message.id))) {
      await refundMessage(transaction, userId, countedUntil);
    }
    return { message, quota: quota && (await findQuota(context, transaction, caller)) };
  });
}

/** Runs to its end even if the phone disconnects, so that a retry finds the stored reply. */
export async function answerMessage(
  context: ServerContext,
  caller: Caller,
  { assessment, admission }: AcceptedMessage,
  sendEvent: (event: ChatStreamEvent) => void,
): Promise<void> {
  const { message, quota, risk } = admission;
  sendEvent({ type: 'message', message, quota });
  if (message.reply !== null) return;

  const onSentence = (text: string) => sendEvent({ type: 'sentence', text });
  const reply = await composeReply(context, { account: caller.account, assessment, risk, onSentence });
  const update = await settleMessage(context, caller, admission, reply);
  sendEvent({ type: 'message', ...update });
  if (assessment.classifierStatus !== 'not_called') return;

  // The classifier can still find abuse, which pauses the alert that the high match scheduled.
  const { crisisMatch } = await addClassification(context, assessment);
  if (crisisMatch === null || !hasAdditionalRisk(crisisMatch, message.crisisMatch)) return;
  const classifiedMessage = { ...update.message, crisisMatch };
  await runUserTransaction(context.database, caller.userId, (transaction) =>
    recordMessageRisk(context, transaction, caller, classifiedMessage),
  );
  sendEvent({ type: 'message', message: classifiedMessage, quota });
}
