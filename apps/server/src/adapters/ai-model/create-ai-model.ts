import type { Environment } from '../../config/environment.ts';
import type { AiModel } from '../../ports/ai-model.ts';

export function createAiModel(_environment: Environment): AiModel {
  return {};
}
