import { getAccountAge, getAgeGroup, type Account, type ChatReply, type FixedReplyId } from '@wellness/domain';
import { AiModelError, type ReplyRequest } from '../../ports/ai-model.ts';
import type { ServerContext } from '../../server-context.ts';
import { getConversation, type Assessment } from './assess-message.ts';
import { suggestExercise } from './exercise-suggestion.ts';
import { identifyMessageLanguage } from './message-language.ts';
import { selectFixedReply } from './safety/fixed-replies.ts';
import { convertCategoriesToTopics, listGuardedTopics, type GuardedTopic } from './safety/guarded-topics.ts';
import { hasReferral } from './safety/output-filter.ts';
import { createSentenceFilter } from './safety/sentence-filter.ts';
import { splitSentences } from './split-sentences.ts';

type Dependencies = Pick<ServerContext, 'aiModel' | 'clock' | 'logger' | 'translator'>;
type Generation = { status: 'completed'; text: string } | { status: 'blocked' | 'failed' };

interface ReplyInput {
  account: Account;
  assessment: Assessment;
  risk: ReplyRequest['risk'];
  onSentence: (sentence: string) => void;
}

async function generateFilteredText(
  { aiModel, logger }: Dependencies,
  request: ReplyRequest,
  guardedTopics: GuardedTopic[],
  onSentence?: ReplyInput['onSentence'],
): Promise<Generation> {
  const filterSentence = createSentenceFilter({ ...request, guardedTopics });
  let text = '';
  let hasOutput = false;
  try {
    for await (const sentence of splitSentences(aiModel.generateReply(request))) {
      hasOutput = true;
      const verdict = filterSentence(sentence);
      if (verdict === 'withheld') continue;
      if (verdict === 'blocked') {
        // The name of the rule would reveal the subject of the chat.
        logger.info('reply blocked by the output filter');
        return { status: 'blocked' };
      }
      onSentence?.(text === '' ? sentence.trimStart() : sentence);
      text += sentence;
    }
  } catch (error) {
    logger.warn({ err: error }, 'reply generation failed');
    return { status: error instanceof AiModelError && error.code === 'refused' ? 'blocked' : 'failed' };
  }
  if (text === '') return { status: hasOutput ? 'blocked' : 'failed' };
  return { status: 'completed', text: text.trim() };
}

/** Streams nothing, so no part of a blocked reply is shown. In the topic's crisis window, a reply needs a referral. */
async function generateGuardedText(
  context: Dependencies,
  request: ReplyRequest,
  guardedTopics: GuardedTopic[],
): Promise<Generation> {
  const generation = await generateFilteredText(context, request, guardedTopics);
  const needsReferral = convertCategoriesToTopics(request.risk?.categories ?? []).length > 0;
  const lacksReferral = needsReferral && generation.status === 'completed' && !hasReferral(generation.text);
  return lacksReferral ? { status: 'blocked' } : generation;
}

/** Returns null when the model fails on an unflagged message. A flagged message always gets a reply. */
export async function composeReply(
  context: Dependencies,
  { account, assessment, risk, onSentence }: ReplyInput,
): Promise<ChatReply | null> {
  const { text, history, isExamSeason, trigger, crisisMatch } = assessment;
  const { language, script } = identifyMessageLanguage(text, account.language);
  const riskCategories = risk?.categories ?? [];

  function createFixedReply(fixedReplyId: FixedReplyId): ChatReply {
    const t = context.translator.getFixedT(language, 'fixed-replies');
    return { text: t(fixedReplyId), isAiGenerated: false, fixedReplyId, exerciseId: null, riskCategories };
  }

  const previousReplyId = history.at(-1)?.reply?.fixedReplyId ?? null;
  const guardedTopics = listGuardedTopics(history, riskCategories);
  const fixedReplyId = selectFixedReply({
    text,
    guardedTopics,
    trigger,
    crisisMatch,
    previousReplyId,
    isInCrisisWindow: risk !== null,
  });
  if (fixedReplyId !== null) return createFixedReply(fixedReplyId);

  const request: ReplyRequest = {
    ...getConversation(assessment),
    ageGroup: getAgeGroup(getAccountAge(account, context.clock.getCurrentTime())),
    countryCode: account.countryCode,
    language,
    script,
    isExamSeason,
    risk,
  };
  const generation =
    guardedTopics.length > 0
      ? await generateGuardedText(context, request, guardedTopics)
      : await generateFilteredText(context, request, [], onSentence);
  switch (generation.status) {
    case 'completed': {
      const exerciseId = suggestExercise(text, history);
      return { text: generation.text, isAiGenerated: true, fixedReplyId: null, exerciseId, riskCategories };
    }
    case 'blocked':
      return createFixedReply(risk ? 'risk_fallback' : 'fallback');
    case 'failed':
      return crisisMatch && createFixedReply('risk_fallback');
  }
}
