import type { DeviceSession } from '../../packages/domain/src/index.ts';
import { reportCrisisEvent } from '../e2e/support/crisis.ts';
import { addSubscription, buyMonthlyPlan, createAccessCode, submitAccessCode } from '../e2e/support/premium.ts';
import { callApi, callInbox } from '../support/dev-api.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';
import { createRequestStates, seedBeforePath, waitForText } from './state-helpers.ts';

function createState(
  expectedText: string,
  prepareData: (session: DeviceSession) => Promise<unknown>,
  path = '/premium',
): ScreenState {
  return { path: seedBeforePath(path, prepareData), prepare: waitForText(expectedText) };
}

function createCheckoutState(expectedText: string, purchaseResult: string): ScreenState {
  return {
    path: '/premium',
    settings: { purchaseResult },
    prepare: (context) => buyMonthlyPlan(context.page).then(() => waitForText(expectedText)(context)),
  };
}

export const screens: ScreenDefinition[] = [
  {
    name: 'premium',
    route: '(active)/premium/index',
    states: {
      paywall: { path: '/premium', prepare: waitForText('₹1,199') },
      trial: createState('₹1,199', (session) => callApi(session, 'POST /v1/trial')),
      'trial-ended': {
        account: { age: 16 },
        ...createState('₹1,199', async (session) => {
          await callApi(session, 'POST /v1/trial');
          await callInbox('POST /api/trials/end', { email: session.account.email });
        }),
      },
      subscribed: createState('Renews on', (session) => addSubscription(session, 'premium_annual')),
      cancelled: createState('It won’t renew', (session) =>
        addSubscription(session, 'premium_monthly', { willRenew: false }),
      ),
      school: createState('Oakridge School', async (session) =>
        callApi(session, 'POST /v1/access-codes/redeem', { code: await createAccessCode() }),
      ),
      'code-expired': {
        path: '/premium?sheet=school-code',
        async prepare({ page }) {
          await submitAccessCode(page, await createAccessCode('2020-01-01T00:00:00.000Z'));
          await page.getByText('Code expired').waitFor();
        },
      },
      'awaiting-approval': createCheckoutState('Waiting for approval', 'awaiting_approval'),
      'purchase-failed': createCheckoutState('didn’t go through', 'failed'),
      'prices-unavailable': {
        path: '/premium',
        settings: { storeProducts: [] },
        prepare: waitForText('couldn’t get prices'),
      },
      'no-store': {
        async path({ page }) {
          await page.route('**/v1/entitlements', (route) => route.fulfill({ json: { grants: [], stores: [] } }));
          return '/premium';
        },
        prepare: waitForText('No payment details'),
      },
      'crisis-window': createState('Nothing to decide today', reportCrisisEvent),
      'chat-restricted': {
        account: { countryCode: 'US', subdivisionCode: 'US-IL' },
        path: '/premium',
        prepare: waitForText('billed once a year'),
      },
      ...createRequestStates({ path: '/premium' }, '**/v1/entitlements'),
    },
  },
  {
    name: 'premium-add-on',
    route: '(active)/premium/shared-journals',
    states: {
      paywall: { account: { role: 'parent' }, path: '/premium/shared-journals', prepare: waitForText('₹49') },
      'family-shared': createState(
        'Family Sharing',
        (session) => addSubscription(session, 'shared_journals_monthly', { isFamilyShared: true }),
        '/premium/shared-journals',
      ),
    },
  },
];
