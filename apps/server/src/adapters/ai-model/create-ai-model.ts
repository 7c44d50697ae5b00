import { SECOND_MS } from '@wellness/domain';
import Joi from 'joi';
import { OpenAI } from 'openai';
import { httpsUrlSchema, readVariables, type Environment } from '../../config/environment.ts';
import { AiModelError, type AiModel, type Conversation } from '../../ports/ai-model.ts';
import { CLASSIFICATION_RESPONSE_FORMAT, parseClassification } from './classification-format.ts';
import { buildAffirmationMessages, buildClassificationMessages, buildReplyMessages } from './prompt-messages.ts';
import { streamCompletion, type CompletionRequest } from './stream-completion.ts';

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

/** A server reports an overflow before any text, so the second attempt repeats nothing. */
async function* retryWithoutHistory<Request extends Conversation>(
  request: Request,
  streamText: (request: Request) => AsyncIterable<string>,
): AsyncGenerator<string> {
  try {
    yield* streamText(request);
  } catch (error) {
    const isOverflow = error instanceof AiModelError && error.code === 'context_overflow';
    if (!isOverflow || request.history.length === 0) throw error;
    yield* streamText({ ...request, history: [] });
  }
}

async function joinFragments(fragments: AsyncIterable<string>): Promise<string> {
  let text = '';
  for await (const fragment of fragments) text += fragment;
  return text.trim();
}

export function createAiModel(environment: Environment, timeouts: typeof DEFAULT_TIMEOUTS = DEFAULT_TIMEOUTS): AiModel {
  const variables = readVariables<AiModelVariables>(environment, {
    // Without a baseURL, the client would send users' chat to OpenAI's hosted API.
    AI_MODEL_URL: httpsUrlSchema,
    AI_MODEL_NAME: Joi.string().optional().default('default'),
    // The client requires a key even for a server that checks none.
    AI_MODEL_API_KEY: Joi.string().optional().default('none'),
  });
  const client = new OpenAI({
    baseURL: variables.AI_MODEL_URL,
    apiKey: variables.AI_MODEL_API_KEY,
    maxRetries: 0,
    // The client's debug log quotes request bodies.
    logLevel: 'off',
  });

  function streamText(request: Omit<CompletionRequest, 'model'>, timeoutMs: number): AsyncIterable<string> {
    return streamCompletion(client, { ...request, model: variables.AI_MODEL_NAME }, timeoutMs);
  }

  return {
    generateReply: (request) =>
      retryWithoutHistory(request, (attempt) =>
        streamText({ ...REPLY_SETTINGS, messages: buildReplyMessages(attempt) }, timeouts.generationMs),
      ),

    async classifyCrisis(conversation) {
      const fragments = retryWithoutHistory(conversation, (attempt) =>
        streamText(
          { ...CLASSIFICATION_SETTINGS, messages: buildClassificationMessages(attempt) },
          timeouts.classificationMs,
        ),
      );
      return parseClassification(await joinFragments(fragments));
    },

    generateAffirmation({ language, category }) {
      const messages = buildAffirmationMessages(language, category);
      return joinFragments(streamText({ ...AFFIRMATION_SETTINGS, messages }, timeouts.generationMs));
    },
  };
}
