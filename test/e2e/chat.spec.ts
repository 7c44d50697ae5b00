import hindiReplies from '../../packages/domain/locales/hi/fixed-replies.json' with { type: 'json' };
import { callApi, createAccount, createSecondSession } from '../support/dev-api.ts';
import { openApp, setAirplaneMode } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { getPageText } from '../support/journal-editor.ts';
import { expectAccessibleText } from './support/accessibility-tree.ts';
import { CHAT_API_PATTERN, getComposer, seedNumberedMessages, sendChatMessage } from './support/chat.ts';
import { CRISIS_HEADING } from './support/crisis.ts';

/** The leading space keeps "20 of 20" from matching. */
const LIMIT_REACHED_TEXT = ' 0 of 20 free messages left today';

const listStoredMessages = async (session) => (await callApi(session, 'GET /v1/chat/messages')).messages;

test('the 21st message shows the paywall and stays a draft', { tag: ['@chat', '@acceptance-02'] }, async ({ page }) => {
  const session = await createAccount();
  await seedNumberedMessages(session, 19);
  await openApp(page, { session, path: '/chat' });
  await sendChatMessage(page, 'I can’t sleep');
  await expect(page.getByRole('button', { name: /^Start/ })).toBeVisible();
  await expectAccessibleText(page, LIMIT_REACHED_TEXT);

  await sendChatMessage(page, 'One more thing');

  await expect(page.getByRole('heading', { name: 'That’s 20 for today' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'See Premium' })).toBeVisible();
  expect(await listStoredMessages(session)).toHaveLength(20);
  await page.reload();
  await expect(getComposer(page)).toHaveValue('One more thing');
});

test(
  'a Hindi self-harm phrase at the limit opens Indian hotlines',
  { tag: ['@chat', '@acceptance-03'] },
  async ({ page }) => {
    const session = await createAccount();
    await seedNumberedMessages(session, 20);
    await openApp(page, { session, path: '/chat' });
    await expectAccessibleText(page, LIMIT_REACHED_TEXT);
    // The request is held back, so only the phone's own check can open help.
    const requestRelease = Promise.withResolvers<void>();
    await page.route(CHAT_API_PATTERN, (route) => requestRelease.promise.then(() => route.continue()));

    await sendChatMessage(page, 'मैं खुद को चोट पहुँचाना चाहती हूँ');

    await expect(page.getByRole('heading', { name: CRISIS_HEADING })).toBeVisible();
    await expect(page.getByRole('button', { name: /Tele-MANAS.*14416/ })).toBeVisible();
    requestRelease.resolve();
    await page.getByRole('button', { name: 'Close' }).click();
    await expectAccessibleText(page, hindiReplies.crisis);
    const [message] = await listStoredMessages(session);
    expect(await callApi(session, 'GET /v1/crisis-events')).toMatchObject({
      events: [{ id: message.id, severity: 'high' }],
    });
  },
);

test('a risk that only the server finds opens help', { tag: '@chat' }, async ({ page }) => {
  await openApp(page, { session: await createAccount(), path: '/chat' });

  await sendChatMessage(page, 'Riya can have my notes, I won’t need them after Sunday');

  await expect(page.getByRole('heading', { name: CRISIS_HEADING })).toBeVisible();
});

test('sending again after a lost response stores one message', { tag: '@chat' }, async ({ page }) => {
  const session = await createAccount();
  await openApp(page, { session, path: '/chat' });
  await page.getByText('What’s on your mind?').waitFor();
  await page.route(CHAT_API_PATTERN, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('button', { name: 'Exams are really getting to me' }).click();
  await expect(page.getByText('Not sent. Your message is still here.')).toBeVisible();

  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Report this reply' })).toBeVisible();
  await expect(page.getByText('19 of 20 free messages left today')).toBeVisible();
  expect(await listStoredMessages(session)).toMatchObject([{ text: 'Exams are really getting to me' }]);
});

test('offline text is checked on the phone and moves to the journal', { tag: '@chat' }, async ({ page }) => {
  await openApp(page, { session: await createAccount(), path: '/chat' });
  await setAirplaneMode(page, true);
  await getComposer(page).fill('I want to kill myself');

  await page.getByRole('button', { name: 'Save to my journal' }).click();

  await expect(page.getByRole('heading', { name: CRISIS_HEADING })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(getPageText(page)).toHaveText('I want to kill myself');
});

test('a saved reply opens in the journal with its AI label', { tag: '@chat' }, async ({ page }) => {
  const session = await createAccount();
  await seedNumberedMessages(session, 1);
  await openApp(page, { session, path: '/chat' });

  await page.getByRole('button', { name: 'Save this to my journal' }).click();

  await expect(getPageText(page)).toHaveText(/^Thought number 1\s*AI companion: \w/);
});

test('a second device pages through the history and deletes it', { tag: '@chat' }, async ({ page }) => {
  const session = await createAccount({ entitlements: ['premium'] });
  await seedNumberedMessages(session, 27);
  await openApp(page, { session: await createSecondSession(session), path: '/chat' });
  await page.getByText('Thought number 27').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(page.getByText('Thought number 1', { exact: true })).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });

  await page.getByRole('button', { name: 'AI companion' }).click();
  await page.getByRole('button', { name: 'Delete chat history' }).click();
  await page.getByRole('button', { name: 'Delete history' }).click();

  await expect(page.getByRole('heading', { name: 'What’s on your mind?' })).toBeVisible();
  expect(await listStoredMessages(session)).toEqual([]);
});
