import { randomUUID } from 'node:crypto';
import type {
  ChatMessageInput,
  ChatMessageUpdate,
  ChatStreamEvent,
  CrisisClassification,
  ErrorBody,
} from '@wellness/domain';
import { AiModelError, type AiModel, type Conversation, type ReplyRequest } from '../../src/ports/ai-model.ts';
import type { SignedInClient } from '../support/test-client.ts';

/** Resolves to the last state of the message and the streamed sentences, or rejects with an Error that has code. */
export async function sendMessage(user: SignedInClient, text: string, overrides: Partial<ChatMessageInput> = {}) {
  const response = await user.inject({
    method: 'POST',
    url: '/v1/chat/messages',
    body: { id: randomUUID(), text, ...overrides },
  });
  if (response.statusCode >= 400) {
    const { code, message } = response.json<ErrorBody>();
    throw Object.assign(new Error(message), { code });
  }
  const events = response.body
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as ChatStreamEvent);
  const { message, quota } = events.findLast((event) => event.type === 'message') as ChatMessageUpdate;
  return { ...message, quota, sentences: events.flatMap((event) => (event.type === 'sentence' ? event.text : [])) };
}

export async function listMessages(user: SignedInClient) {
  return (await user.request('GET /v1/chat/messages', { query: {} })).messages;
}

interface Script {
  replyText: string;
  /** Thrown after replyText. */
  replyError: AiModelError | null;
  classification: CrisisClassification | AiModelError;
  affirmation: string;
  onCall: () => Promise<unknown> | void;
}

const DEFAULT_SCRIPT: Script = {
  replyText: 'That sounds hard. What happened next?',
  replyError: null,
  classification: { category: null, score: 0 },
  affirmation: 'I can go gently.',
  onCall: () => undefined,
};

export const OUTAGE_SCRIPT = {
  replyText: '',
  replyError: new AiModelError('unavailable'),
  classification: new AiModelError('unavailable'),
};

/** Says what its script says, and records what it was asked. */
export class ScriptedAiModel implements AiModel {
  replyRequests: ReplyRequest[] = [];
  classificationRequests: Conversation[] = [];
  #script = DEFAULT_SCRIPT;

  setScript(script: Partial<Script> = {}) {
    this.#script = { ...DEFAULT_SCRIPT, ...script };
    this.replyRequests = [];
    this.classificationRequests = [];
  }

  async *generateReply(request: ReplyRequest) {
    this.replyRequests.push(request);
    await this.#script.onCall();
    // One character at a time is the hardest case for the sentence splitter.
    yield* this.#script.replyText;
    if (this.#script.replyError) throw this.#script.replyError;
  }

  async classifyCrisis(conversation: Conversation) {
    this.classificationRequests.push(conversation);
    await this.#script.onCall();
    if (this.#script.classification instanceof AiModelError) throw this.#script.classification;
    return this.#script.classification;
  }

  async generateAffirmation() {
    return this.#script.affirmation;
  }
}
