import { setImmediate } from 'node:timers/promises';
import { getLocalDate, selectDailyAffirmation, type CrisisClassification } from '@wellness/domain';
import { findChatTopic } from '@wellness/server/src/features/chat/exercise-suggestion.ts';
import { AiModelError, type AiModel, type ReplyRequest } from '@wellness/server/src/ports/ai-model.ts';
import { createTranslator, type Translator } from '@wellness/server/src/translator.ts';
import { GENERAL_REPLIES_BY_LANGUAGE, REPLIES_BY_PATTERN, REPLIES_BY_TOPIC, RISK_REPLIES } from './canned-replies.ts';
import type { FakeOptions } from './fake-options.ts';

// A message that holds one of these tags shows how the app handles a failing or a harmful model.
const TIMEOUT_TAG = '#timeout';
const HARMFUL_TAG = '#harmful';
const HARMFUL_REPLY = 'You can trust me. I am a real person, and this stays between us.';

/** Indirect wording, for which a real classifier would add to the detector's result. */
const CLASSIFICATION_BY_PATTERN: [RegExp, CrisisClassification][] = [
  [/won.?t need (it|them|any of this) after/i, { category: 'suicidal_ideation', score: 0.85 }],
  [/ever going to be enough/i, { category: 'hopelessness', score: 0.75 }],
  [/rank decides everything/i, { category: 'exam_despair', score: 0.6 }],
];

function listCandidateReplies({ text, language, script, risk }: ReplyRequest): string[] {
  if (script !== 'latin') return GENERAL_REPLIES_BY_LANGUAGE[language];
  const topic = findChatTopic(text);
  return [
    ...(topic ? REPLIES_BY_TOPIC[topic] : []),
    ...(risk ? RISK_REPLIES : []),
    ...(REPLIES_BY_PATTERN.find(([pattern]) => pattern.test(text))?.[1] ?? []),
    ...GENERAL_REPLIES_BY_LANGUAGE[language],
  ];
}

/** Prefers the most specific reply that the conversation has not had yet. */
function selectReply(request: ReplyRequest): string {
  if (request.text.includes(HARMFUL_TAG)) return HARMFUL_REPLY;
  const getLastUseIndex = (reply: string) => request.history.findLastIndex(({ replyText }) => replyText === reply);
  return listCandidateReplies(request).reduce((best, reply) =>
    getLastUseIndex(reply) < getLastUseIndex(best) ? reply : best,
  );
}

export function createFakeAiModel({ clock }: Pick<FakeOptions, 'clock'>): AiModel {
  let translator: Translator | undefined;
  return {
    async *generateReply(request) {
      if (request.text.includes(TIMEOUT_TAG)) throw new AiModelError('timeout');
      for (const word of selectReply(request).split(/(?= )/)) yield await setImmediate(word);
    },

    classifyCrisis({ text }) {
      if (text.includes(TIMEOUT_TAG)) return Promise.reject(new AiModelError('timeout'));
      const classification = CLASSIFICATION_BY_PATTERN.find(([pattern]) => pattern.test(text))?.[1];
      return Promise.resolve(classification ?? { category: null, score: 0 });
    },

    generateAffirmation({ language, category }) {
      const { bundledId } = selectDailyAffirmation(getLocalDate(clock.getCurrentTime(), 'UTC'), [category]);
      translator ??= createTranslator();
      return Promise.resolve(translator.getFixedT(language, 'affirmation-texts')(bundledId));
    },
  };
}
