import type { SmsSender } from '@wellness/server/src/ports/sms-sender.ts';
import type { FakeOptions } from './fake-options.ts';

export function createFakeSmsSender(_options: FakeOptions): SmsSender {
  return {};
}
