import type { SmsSender } from '@wellness/server/src/ports/sms-sender.ts';
import type { FakeOptions } from './fake-options.ts';

const INVALID_NUMBER_SUFFIX = '0000';
const OUTAGE_SUFFIX = '9999';

/** Delivers to the dev inbox. A number that ends in 0000 fails permanently; one that ends in 9999 is retried. */
export function createFakeSmsSender({ inbox }: FakeOptions): SmsSender {
  return {
    sendSms({ to, text }) {
      if (to.endsWith(INVALID_NUMBER_SUFFIX)) return Promise.resolve({ isAccepted: false, reason: 'invalid_number' });
      if (to.endsWith(OUTAGE_SUFFIX)) return Promise.reject(new Error('Simulated outage of the SMS provider'));
      inbox.addMessage({ channel: 'sms', to, subject: '', text, html: '' });
      return Promise.resolve({ isAccepted: true });
    },
    verifyStatusCallback: () => null,
  };
}
