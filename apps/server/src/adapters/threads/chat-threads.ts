import { readAiModelVariables } from '../ai-model/create-ai-model.ts';
import type { Environment } from '../../config/environment.ts';
import type { MessageRiskDetector } from '../../features/chat/message-risk.ts';
import { AiModelError, type AiModel } from '../../ports/ai-model.ts';
import type { AiModelFunctions } from './ai-model-worker.ts';
import { startThread } from './thread-calls.ts';

// The model client and the detector take half of a chat's CPU time, which on the main thread delays every request.

/** An error from another thread keeps its code, but not its class. */
function throwAiModelError({ code, cause }: AiModelError): never {
  throw new AiModelError(code, { cause });
}

/** Runs the adapter of createAiModel on its own thread. */
export function startAiModelThread(environment: Environment): AiModel {
  const entryUrl = new URL('./ai-model-worker.ts', import.meta.url);
  const callThread = startThread<AiModelFunctions>(entryUrl, readAiModelVariables(environment));
  let lastReplyId = 0;

  return {
    classifyCrisis: (conversation) => callThread('classifyCrisis', conversation).catch(throwAiModelError),
    generateAffirmation: (request) => callThread('generateAffirmation', request).catch(throwAiModelError),
    async *generateReply(request) {
      const replyId = ++lastReplyId;
      try {
        let fragment = await callThread('startReply', { replyId, request }).catch(throwAiModelError);
        while (fragment !== null) {
          yield fragment;
          fragment = await callThread('readFragment', replyId).catch(throwAiModelError);
        }
      } finally {
        await callThread('endReply', replyId).catch(throwAiModelError);
      }
    },
  };
}

/** Runs detectMessageRisk on its own thread. */
export function startRiskDetectorThread(): MessageRiskDetector {
  const entryUrl = new URL('./risk-detector-worker.ts', import.meta.url);
  const callThread = startThread<{ detectMessageRisk: MessageRiskDetector }>(entryUrl);
  return (message) => callThread('detectMessageRisk', message);
}
