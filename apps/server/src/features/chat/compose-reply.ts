import { getAccountAge, getAgeGroup, type Account, type ChatReply, type FixedReplyId } from '@wellness/domain';
import { AiModelError, type ReplyRequest } from '../../ports/ai-model.ts';
import type { ServerContext } from '../../server-context.ts';
import { getConversation, type Assessment } from './assess-message.ts';
import { suggestExercise } from './exercise-suggestion.ts';
import { identifyMessageLanguage } from './message-language.ts';
import { selectFixedReply } from './safety/fixed-replies.ts';
import { createOutputFilter } from './safety/output-filter.ts';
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
  onSentence: ReplyInput['onSentence'],
): Promise<Generation> {
  const findViolation = createOutputFilter(request);
  let text = '';
  try {
    for await (const sentence of splitSentences(aiModel.generateReply(request))) {
      // The filter reads all text so far, so a violation cannot hide across a sentence boundary.
      if (findViolation(text + sentence) !== null) {
        // The name of the rule would reveal the subject of the chat.
        logger.info('reply blocked by the output filter');
        return { status: 'blocked' };
      }
      onSentence(text === '' ? sentence.trimStart() : sentence);
      text += sentence;
    }
  } catch (error) {
    logger.warn({ err: error }, 'reply generation failed');
    return { status: error instanceof AiModelError && error.code === 'refused' ? 'blocked' : 'failed' };
  }
  return text === '' ? { status: 'failed' } : { status: 'completed', text: text.trim() };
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
  const fixedReplyId = selectFixedReply({ trigger, crisisMatch, previousReplyId, isInCrisisWindow: risk !== null });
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
  const generation = await generateFilteredText(context, request, onSentence);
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
