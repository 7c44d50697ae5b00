import type { Environment } from '../../config/environment.ts';
import type { SmsSender } from '../../ports/sms-sender.ts';

export function createSmsSender(_environment: Environment): SmsSender {
  return {};
}
