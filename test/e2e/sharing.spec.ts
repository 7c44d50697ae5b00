import type { Page } from '@playwright/test';
import { callApi, createAccount, generateEmail } from '../support/dev-api.ts';
import { DEVICE_OPTIONS, listPreviewEvents, openApp, openPath, setAirplaneMode } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { enterCode, fillProfile, requestCode, submitDataConsent } from './support/auth.ts';
import { BOOK_OWNER, createFriendsBook, createInvite, NOTE_TEXT, writeBookEntry } from './support/sharing.ts';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

/** Starts on the invite form. Returns the URL that reaches the share sheet. */
async function shareInvite(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Their name' }).fill(name);
  await clickButton(page, 'Create the link');
  await clickButton(page, 'Share the link');
  return new URL(/http\S+/.exec(String(await listPreviewEvents(page, 'shareText')))![0]);
}

test(
  'a note written without an app or JavaScript is kept and pinned',
  { tag: ['@supporters'] },
  async ({ page, browser }) => {
    await openApp(page, { session: await createAccount(), path: '/notes' });
    await clickButton(page, 'Ask for a note');
    const url = await shareInvite(page, 'Paati');

    const supporterPage = await browser.newPage({ ...DEVICE_OPTIONS, javaScriptEnabled: false });
    await supporterPage.goto(url.href);
    await supporterPage.getByRole('textbox', { name: 'Your note' }).fill(NOTE_TEXT);
    await clickButton(supporterPage, 'Send note');
    await expect(supporterPage.getByRole('heading', { name: 'Your note is sent' })).toBeVisible();
    await supporterPage.close();

    await openPath(page, '/notes');
    await clickButton(page, 'Paati left you a note');
    await clickButton(page, 'Keep it');
    await clickButton(page, /safety plan/);
    await openPath(page, '/book');
    await expect(page.getByText(NOTE_TEXT)).toBeVisible();
    await openPath(page, '/help/safety-plan');
    await expect(page.getByText(NOTE_TEXT)).toBeVisible();
  },
);

test('a note written in the app survives a failed submission', { tag: ['@supporters'] }, async ({ page }) => {
  await openApp(page, { path: (await createInvite(await createAccount())).path });
  await page.getByRole('textbox', { name: 'Your note' }).fill(NOTE_TEXT);
  await setAirplaneMode(page, true);
  await clickButton(page, 'Send note');
  await expect(page.getByText('Your words are still here')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Your note' })).toHaveValue(NOTE_TEXT);
  await setAirplaneMode(page, false);
  await clickButton(page, 'Send note');
  await expect(page.getByText('Your note is sent')).toBeVisible();
});

test(
  'an adult signs up from an invite, and two members write in one book',
  { tag: ['@shared-books'] },
  async ({ page, secondPage: memberPage }) => {
    await openApp(page, { session: await createAccount(BOOK_OWNER), path: '/journal/shared-books' });
    await clickButton(page, 'Start a shared book');
    await page.getByRole('textbox', { name: 'Name of the book' }).fill('Family table');
    await clickButton(page, 'Start the book');
    await clickButton(page, 'Invite someone');
    const url = await shareInvite(page, 'Appa');

    await openApp(memberPage, { path: url.pathname });
    await clickButton(memberPage, 'Create a free account');
    await fillProfile(memberPage, { displayName: 'Appa', age: 52 });
    await clickButton(memberPage, 'Continue');
    await memberPage.getByRole('radio', { name: 'I’m here for someone else' }).click();
    await clickButton(memberPage, 'Continue');
    await submitDataConsent(memberPage);
    await enterCode(memberPage, await requestCode(memberPage, generateEmail()));
    await clickButton(memberPage, 'Ask to join');
    await clickButton(memberPage, 'Done');
    await expect(memberPage.getByText('Waiting for Meera to let you in')).toBeVisible();

    await page.reload();
    await clickButton(page, 'Let them in');
    await writeBookEntry(page, 'Family table', 'Home on Friday.');
    await clickButton(page, /^Read$/);
    await expect(page.getByText('Backed up')).toBeVisible();

    await memberPage.reload();
    await expect(memberPage.getByText('Meera wrote a page')).toBeVisible();
    await clickButton(memberPage, /^Family table.*1 page/);
    await writeBookEntry(memberPage, 'Family table', 'I will be at the station.');
    await clickButton(memberPage, /^Read$/);
    await expect(memberPage.getByText('Backed up')).toBeVisible();

    await page.reload();
    await expect(page.getByText('I will be at the station.')).toBeVisible();
    await expect(page.getByText(/^Appa · /)).toBeVisible();
    await expect(page.getByRole('button', { name: /^Edit/ })).toHaveCount(0);
  },
);

test('a removed member’s offline writing moves to their own journal', { tag: ['@shared-books'] }, async ({ page }) => {
  const member = await createAccount();
  const { owner, bookId, path } = await createFriendsBook(member);
  await openApp(page, { session: member, path });
  await expect(page.getByText('2 people · 1 page')).toBeVisible();
  await setAirplaneMode(page, true);
  await writeBookEntry(page, 'Back benchers', 'Written on the train.');
  await callApi(owner, `DELETE /v1/books/${bookId}/members/${member.account.id}`);
  await setAirplaneMode(page, false);

  await clickButton(page, 'See my shared books');
  await clickButton(page, 'Show me');
  await expect(page.getByText('Written on the train.')).toBeVisible();
});

test('a member reports a page', { tag: ['@shared-books'] }, async ({ page }) => {
  const member = await createAccount();
  await createFriendsBook(member);
  await openApp(page, { session: member, path: '/journal/shared-books' });
  await clickButton(page, 'Riya wrote a page');
  await clickButton(page, /^More/);
  await clickButton(page, 'Report this page');
  await page.getByRole('radio', { name: 'Bullying or threats' }).click();
  await clickButton(page, 'Send report');

  await expect(page.getByText('Report sent.')).toBeVisible();
});

test('the Journal tab returns from the shared books to the shelf', { tag: ['@shared-books'] }, async ({ page }) => {
  await openApp(page, { session: await createAccount(), path: '/journal' });
  await clickButton(page, /^Shared books/);
  await expect(page.getByRole('heading', { name: 'One book, many hands' })).toBeVisible();
  await page.getByRole('tab', { name: 'Journal' }).click();
  await expect(page.getByRole('heading', { name: 'Page one is yours' })).toBeVisible();
});
