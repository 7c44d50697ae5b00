import { SECOND_MS } from '@wellness/domain';
import Joi from 'joi';
import { OpenAI } from 'openai';
import { httpsUrlSchema, readVariables, type Environment } from '../../config/environment.ts';
import { AiModelError, type AiModel, type Conversation, type ReplyRequest } from '../../ports/ai-model.ts';
import { CLASSIFICATION_RESPONSE_FORMAT, parseClassification } from './classification-format.ts';
import { buildAffirmationMessages, buildClassificationMessages, buildReplyMessages } from './prompt-messages.ts';
import { fetchCompletion, streamCompletion } from './completions.ts';
import { sendModelRequest } from './model-request.ts';

/** A reply waits for the classification, so a stalled classifier must fail sooner. */
const DEFAULT_TIMEOUTS = { generationMs: 15 * SECOND_MS, classificationMs: 5 * SECOND_MS };

// Indic scripts take several times more tokens than English of the same length.
const REPLY_SETTINGS = { max_tokens: 600, temperature: 0.6 };
const AFFIRMATION_SETTINGS = { max_tokens: 200, temperature: 1 };
const CLASSIFICATION_SETTINGS = { max_tokens: 160, temperature: 0, response_format: CLASSIFICATION_RESPONSE_FORMAT };

interface AiModelVariables {
  AI_MODEL_URL: string;
  AI_MODEL_NAME: string;
  AI_MODEL_API_KEY: string;
}

function canRetryWithoutHistory(error: unknown, { history }: Conversation): boolean {
  return error instanceof AiModelError && error.code === 'context_overflow' && history.length > 0;
}

export function readAiModelVariables(environment: Environment): AiModelVariables {
  return readVariables<AiModelVariables>(environment, {
    // Without a baseURL, the client would send users' chat to OpenAI's hosted API.
    AI_MODEL_URL: httpsUrlSchema,
    AI_MODEL_NAME: Joi.string().optional().default('default'),
    // The client requires a key even for a server that checks none.
    AI_MODEL_API_KEY: Joi.string().optional().default('none'),
  });
}

export function createAiModel(environment: Environment, timeouts: typeof DEFAULT_TIMEOUTS = DEFAULT_TIMEOUTS): AiModel {
  const variables = readAiModelVariables(environment);
  const client = new OpenAI({
    baseURL: variables.AI_MODEL_URL,
    apiKey: variables.AI_MODEL_API_KEY,
    maxRetries: 0,
    fetch: sendModelRequest,
    // The client's debug log quotes request bodies.
    logLevel: 'off',
  });

  const model = variables.AI_MODEL_NAME;

  async function* generateReply(request: ReplyRequest): AsyncGenerator<string> {
    const messages = buildReplyMessages(request);
    try {
      yield* streamCompletion(client, { ...REPLY_SETTINGS, model, messages }, timeouts.generationMs);
    } catch (error) {
      if (!canRetryWithoutHistory(error, request)) throw error;
      // A server reports an overflow before any text, so the second attempt repeats nothing.
      yield* generateReply({ ...request, history: [] });
    }
  }

  const classifyCrisis: AiModel['classifyCrisis'] = async (conversation) => {
    const request = { ...CLASSIFICATION_SETTINGS, model, messages: buildClassificationMessages(conversation) };
    try {
      return parseClassification(await fetchCompletion(client, request, timeouts.classificationMs));
    } catch (error) {
      if (!canRetryWithoutHistory(error, conversation)) throw error;
      return classifyCrisis({ ...conversation, history: [] });
    }
  };

  return {
    generateReply,
    classifyCrisis,
    generateAffirmation({ language, category }) {
      const messages = buildAffirmationMessages(language, category);
      return fetchCompletion(client, { ...AFFIRMATION_SETTINGS, model, messages }, timeouts.generationMs);
    },
  };
}
