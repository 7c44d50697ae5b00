import { createFakeAiModel } from './ai-model.ts';
import { createFakeAttachmentStore } from './attachment-store.ts';
import type { FakeOptions } from './fake-options.ts';
import { createFakePurchaseVerifier } from './purchase-verifier.ts';
import { createFakeSmsSender } from './sms-sender.ts';

export interface FakePorts {
  aiModel: ReturnType<typeof createFakeAiModel>;
  smsSender: ReturnType<typeof createFakeSmsSender>;
  attachmentStore: ReturnType<typeof createFakeAttachmentStore>;
  purchaseVerifier: ReturnType<typeof createFakePurchaseVerifier>;
}

export function createFakePorts(options: FakeOptions): FakePorts {
  return {
    aiModel: createFakeAiModel(options),
    smsSender: createFakeSmsSender(options),
    attachmentStore: createFakeAttachmentStore(options),
    purchaseVerifier: createFakePurchaseVerifier(options),
  };
}
