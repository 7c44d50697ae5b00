import type { AiModel } from '@wellness/server/src/ports/ai-model.ts';
import type { FakeOptions } from './fake-options.ts';

export function createFakeAiModel(_options: FakeOptions): AiModel {
  return {};
}
