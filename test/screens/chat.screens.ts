import type { Page } from '@playwright/test';
import { AFFIRMATION_CATEGORIES, getLocalDate } from '../../packages/domain/src/index.ts';
import {
  CHAT_API_PATTERN,
  getComposer,
  seedChatMessages,
  seedNumberedMessages,
  sendChatMessage,
} from '../e2e/support/chat.ts';
import { DEVICE_OPTIONS } from '../support/device.ts';
import { saveRecords } from '../support/records.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';
import {
  clickToShow,
  createRequestStates,
  disableTimers,
  seedBeforePath,
  TOAST_DURATION_MS,
  waitForText,
} from './state-helpers.ts';

const FIRST_MESSAGE = 'mock is on monday and my mind starts racing every time i open the physics book';
const SHORT_MESSAGE = 'i think i’ll ask sir about it tomorrow';

const createChatPath = (...texts: string[]) => seedBeforePath('/chat', (session) => seedChatMessages(session, texts));
const conversationPath = createChatPath(FIRST_MESSAGE);
const limitPath = seedBeforePath('/chat', async (session) => {
  await seedNumberedMessages(session, 17);
  await seedChatMessages(session, ['i still don’t get the lens chapter', SHORT_MESSAGE, 'maybe after class']);
});
const { loading, error } = createRequestStates({ path: '/chat' }, CHAT_API_PATTERN);

function createSendState(
  path: ScreenState['path'],
  text: string,
  expectedText: string,
  handleRoute?: Parameters<Page['route']>[1],
): ScreenState {
  return {
    path,
    async prepare({ page }) {
      await page.getByText('free messages left today').waitFor();
      if (handleRoute) await page.route(CHAT_API_PATTERN, handleRoute);
      await sendChatMessage(page, text);
      await page.getByText(expectedText).first().waitFor();
    },
  };
}

/** Seeds text, then replaces searchText in every response of the history. */
function createEditedHistoryPath(text: string, searchText: string, replacement: string): ScreenState['path'] {
  return async ({ page, session }) => {
    await seedChatMessages(session, [text]);
    await page.route(CHAT_API_PATTERN, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: JSON.parse((await response.text()).replace(searchText, replacement)) });
    });
    return '/chat';
  };
}

function createGeneratedAffirmations() {
  const date = getLocalDate(new Date(), DEVICE_OPTIONS.timezoneId);
  const text = 'One small step is still a step.';
  return AFFIRMATION_CATEGORIES.map((category) => ({
    id: `${category}.${date}.en`,
    date,
    category,
    text,
    isAiGenerated: true,
  }));
}

function saveAffirmation(page: Page, itemId: string, text: string | null = null) {
  const data = { kind: 'affirmation', itemId, text };
  return saveRecords(page, [{ type: 'saved_item', id: `saved.affirmation.${itemId}`, data }]);
}

const bannerState = createSendState('/chat', 'nothing i do is ever going to be enough for them', 'Are you safe');

const openAboutSheet = (page: Page) => clickToShow(page, 'button', 'AI companion', 'About the companion');

export const screens: ScreenDefinition[] = [
  {
    name: 'chat',
    route: '(youth)/(tabs)/chat',
    states: {
      conversation: { path: conversationPath, prepare: waitForText('Physiological sigh') },
      empty: { path: '/chat', prepare: waitForText('What’s on your mind?') },
      generating: createSendState(
        conversationPath,
        'ok did it. a bit better actually',
        'Generating a reply',
        () => undefined,
      ),
      timeout: {
        path: createEditedHistoryPath(`${SHORT_MESSAGE} #timeout`, ' #timeout', ''),
        prepare: waitForText('I’m having trouble replying'),
      },
      'not-sent': createSendState(
        conversationPath,
        'ok did it. a bit better actually, going to try one chapter',
        'Not sent',
        (route) => route.abort(),
      ),
      banner: bannerState,
      'banner-dismissed': {
        ...bannerState,
        async prepare(context) {
          await bannerState.prepare(context);
          await clickToShow(context.page, 'button', 'Dismiss', 'A person can help too');
        },
      },
      'fixed-reply': {
        path: createChatPath('I want to kill myself', 'just kidding'),
        prepare: waitForText('still taking it seriously'),
      },
      limit: createSendState(limitPath, 'one more thing', 'See Premium'),
      'limit-unclassified': createSendState(limitPath, 'one more thing #timeout', 'talk to a person'),
      break: {
        path: createEditedHistoryPath(SHORT_MESSAGE, '"hasBreakReminder":false', '"hasBreakReminder":true'),
        prepare: waitForText('chatting for an hour'),
      },
      dictation: {
        settings: { dictationText: 'ok did it, a bit better actually' },
        path: conversationPath,
        async prepare({ page }) {
          await page.getByRole('button', { name: 'Speak your message' }).click();
          await page.getByRole('button', { name: 'Stop listening' }).waitFor();
        },
      },
      'microphone-denied': {
        settings: { dictationText: '', isMicrophoneRefused: true },
        path: conversationPath,
        prepare: ({ page }) => clickToShow(page, 'button', 'Speak your message', 'Keep typing'),
      },
      'too-long': {
        path: conversationPath,
        prepare: ({ page }) => getComposer(page).fill(`${FIRST_MESSAGE}. `.repeat(26)),
      },
      report: {
        path: conversationPath,
        async prepare({ page }) {
          await page.getByRole('button', { name: 'Report this reply' }).click();
          await page.getByRole('radio', { name: 'It could hurt someone' }).click();
        },
      },
      about: { path: conversationPath, prepare: ({ page }) => openAboutSheet(page) },
      'delete-history': {
        path: conversationPath,
        async prepare({ page }) {
          await openAboutSheet(page);
          await clickToShow(page, 'button', 'Delete chat history', 'Delete your chat history?');
        },
      },
      offline: { path: '/chat', settings: { isAirplaneMode: true }, prepare: waitForText('You’re offline') },
      'offline-draft': {
        path: '/chat',
        settings: { isAirplaneMode: true },
        prepare: ({ page }) => getComposer(page).fill('results came out and i haven’t told anyone'),
      },
      restricted: {
        account: { countryCode: 'US', subdivisionCode: 'US-IL' },
        path: '/chat',
        prepare: waitForText('Chat is off where you live'),
      },
      loading,
      error,
    },
  },
  {
    name: 'affirmations',
    route: '(youth)/affirmations',
    states: {
      saved: {
        path: '/affirmations',
        async prepare({ page }) {
          await page.getByRole('checkbox', { name: 'Calm' }).click();
          await page.getByRole('checkbox', { name: 'Study' }).click();
          await saveAffirmation(page, 'rest.1');
          await saveAffirmation(page, 'study.1');
          await page.getByText('The rest can wait').last().waitFor();
        },
      },
      empty: { path: '/affirmations', prepare: waitForText('Keep the ones that help') },
      generated: {
        async path({ page }) {
          await page.route('**/v1/affirmations?*', async (route) =>
            route.fulfill({ response: await route.fetch(), json: { affirmations: createGeneratedAffirmations() } }),
          );
          return '/affirmations';
        },
        async prepare({ page }) {
          await page.getByText('Today’s affirmation, by AI').filter({ visible: true }).waitFor();
          await saveAffirmation(page, 'study.2027-01-05.en', 'I can learn this one line at a time.');
          await page.getByText('Written by AI').waitFor();
        },
      },
      home: {
        path: '/',
        time: '07:41',
        async prepare({ page }) {
          await disableTimers(page, TOAST_DURATION_MS);
          await clickToShow(page, 'button', 'Save this affirmation', 'Saved to your');
        },
      },
    },
  },
];
