import { workerData } from 'node:worker_threads';
import { createAiModel } from '../ai-model/create-ai-model.ts';
import type { Environment } from '../../config/environment.ts';
import type { AiModel, Conversation, ReplyRequest } from '../../ports/ai-model.ts';
import { serveThreadCalls } from './thread-calls.ts';

const aiModel = createAiModel(workerData as Environment);
const fragmentsByReplyId = new Map<number, AsyncIterator<string>>();

/** Resolves to null after the last fragment. */
async function readFragment(replyId: number): Promise<string | null> {
  const iteration = await fragmentsByReplyId.get(replyId)?.next();
  return iteration && !iteration.done ? iteration.value : null;
}

const aiModelFunctions = {
  classifyCrisis: (conversation: Conversation) => aiModel.classifyCrisis(conversation),
  generateAffirmation: (request: Parameters<AiModel['generateAffirmation']>[0]) => aiModel.generateAffirmation(request),
  /** Resolves to the first fragment. */
  startReply({ replyId, request }: { replyId: number; request: ReplyRequest }) {
    fragmentsByReplyId.set(replyId, aiModel.generateReply(request)[Symbol.asyncIterator]());
    return readFragment(replyId);
  },
  readFragment,
  async endReply(replyId: number) {
    const fragments = fragmentsByReplyId.get(replyId);
    fragmentsByReplyId.delete(replyId);
    await fragments?.return?.();
  },
};

export type AiModelFunctions = typeof aiModelFunctions;

serveThreadCalls(aiModelFunctions);
