import { APP_NAME } from '../../packages/domain/src/index.ts';
import { createAccount, createSecondSession, generateEmail, listMessages } from '../support/dev-api.ts';
import { DEVICE_OPTIONS, openApp, openPath, setAirplaneMode } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { expectAccessibleText } from './support/accessibility-tree.ts';
import { PIN, setPin } from './support/app-lock.ts';
import { signUp } from './support/auth.ts';
import { saveSampleCheckIn } from './support/check-ins.ts';
import {
  answerRequest,
  approveInApp,
  approveInBrowser,
  createFamily,
  PENDING_CHILD,
  requestConsent,
  requestParentPageLink,
  revokeConsent,
  sendNote,
  waitForLink,
} from './support/families.ts';
import {
  TAMIL_CHILD_NAME,
  TAMIL_CONSENT_TEXT,
  TAMIL_PARENT_NAME,
  TAMIL_PARENT_PAGE_TEXT,
} from './support/tamil-text.ts';

const HOME_QUESTION = 'How are you right now?';
const NOTE_TEXT = 'Proud of you, <b>whatever</b> the marks say.';

test(
  'a 15-year-old reaches only help until a parent approves',
  { tag: ['@consent', '@acceptance-01'] },
  async ({ page, secondPage: parentPage }) => {
    const parentEmail = generateEmail();
    await openApp(page);
    await signUp(page, { email: generateEmail(), age: 15 });
    await expect(page.getByRole('heading', { name: 'One more step' })).toBeVisible();

    await openPath(page, '/journal');
    await expect(page).toHaveURL(/\/parent-approval$/);
    await page.getByRole('button', { name: 'Get help now' }).click();
    await expect(page.getByRole('heading', { name: 'You don’t have to get through this alone.' })).toBeVisible();
    await page.goBack();

    await page.getByRole('button', { name: 'Ask a parent or guardian' }).click();
    await page.getByRole('textbox', { name: 'Parent’s email' }).fill(parentEmail);
    await page.getByRole('button', { name: 'See the message' }).click();
    await expectAccessibleText(page, 'Meera is asking for your permission');
    await page.getByRole('button', { name: 'Send it' }).click();
    await expect(page.getByRole('heading', { name: 'One yes to go' })).toBeVisible();

    await parentPage.goto((await waitForLink(parentEmail)).href);
    await approveInBrowser(parentPage);
    await expect(page.getByRole('button', { name: HOME_QUESTION })).toBeVisible();
  },
);

test(
  'a parent without JavaScript approves, sends a note and withdraws',
  { tag: '@consent' },
  async ({ page, browser }) => {
    const parentEmail = generateEmail();
    const child = await createAccount(PENDING_CHILD);
    const link = await requestConsent(child, parentEmail);
    const parentPage = await browser.newPage({ ...DEVICE_OPTIONS, javaScriptEnabled: false });
    const leakingRequestUrls: string[] = [];
    parentPage.on('request', (request) => {
      if (request.headers().referer || new URL(request.url()).origin !== link.origin)
        leakingRequestUrls.push(request.url());
    });

    await parentPage.goto(link.href);
    await approveInBrowser(parentPage);
    await parentPage.goto((await waitForLink(parentEmail, 2)).href);
    await parentPage.getByRole('button', { name: 'Miss you' }).click();
    await parentPage.getByRole('button', { name: 'Send note' }).click();
    await expect(parentPage.getByRole('status')).toContainText('Sent');
    await openApp(page, { session: child });
    await expect(page.getByText('I miss you.')).toBeVisible();

    await parentPage.getByRole('link', { name: 'Withdraw consent' }).click();
    await parentPage.getByRole('button', { name: 'Withdraw consent' }).click();
    await expect(parentPage.getByRole('status')).toContainText('Consent withdrawn');
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Your account is paused' })).toBeVisible();
    expect(leakingRequestUrls).toEqual([]);
    await parentPage.close();
  },
);

test('a parent who reads only Tamil needs no English word', { tag: '@consent' }, async ({ browser }) => {
  const { approval, consentChange, note } = TAMIL_CONSENT_TEXT;
  const parentEmail = generateEmail();
  const child = await createAccount({ ...PENDING_CHILD, displayName: TAMIL_CHILD_NAME });
  // The browser's own language stays English, as on many phones in India.
  const page = await browser.newPage({ ...DEVICE_OPTIONS, javaScriptEnabled: false });
  const visibleTexts: string[] = [];
  const recordPageText = async () => visibleTexts.push(await page.locator('body').innerText());
  async function clickControl(role: 'button' | 'link', name: string) {
    await page.getByRole(role, { name, exact: true }).waitFor();
    await recordPageText();
    await page.getByRole(role, { name, exact: true }).click();
  }

  await page.goto((await requestConsent(child, parentEmail, 'ta')).href);
  await page.getByRole('textbox').fill(TAMIL_PARENT_NAME);
  await page.getByRole('checkbox', { name: approval.confirmation }).check();
  await clickControl('button', approval.approve);
  const parentPageLink = await waitForLink(parentEmail, 2);
  await recordPageText();
  await page.goto(parentPageLink.href);
  await clickControl('button', note.openings.missing.label);
  await clickControl('button', TAMIL_PARENT_PAGE_TEXT.note.send);
  await expect(page.getByRole('status')).toHaveText(note.sent);
  await clickControl('link', consentChange.withdraw.confirm);
  await clickControl('button', consentChange.withdraw.confirm);
  await expect(page.getByRole('status')).toHaveText(consentChange.withdraw.done);
  await recordPageText();
  await page.close();

  const mailTexts = (await listMessages(parentEmail)).flatMap(({ subject, text }) => [subject, text]);
  const prose = [...visibleTexts, ...mailTexts]
    .join('\n')
    .replaceAll(APP_NAME, '')
    .replace(/http\S+/g, '');
  // The Tamil text keeps the abbreviation AI.
  expect([...new Set(prose.match(/[A-Za-z]+/g))].filter((word) => word !== 'AI')).toEqual([]);
});

test(
  'an approval on the phone of the child neither uses nor ends their session',
  { tag: '@consent' },
  async ({ page }) => {
    const child = await createAccount(PENDING_CHILD);
    await openApp(page, { session: child, path: (await requestConsent(child)).pathname });
    const answerRequest = page.waitForRequest(
      (request) => request.method() === 'POST' && request.url().includes('/consent-links/'),
    );
    await approveInApp(page);
    expect((await answerRequest).headers()).not.toHaveProperty('authorization');

    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByText(HOME_QUESTION)).toBeVisible();
  },
);

test(
  'a note reaches Home, and the parent cannot open the journal',
  { tag: ['@parents', '@acceptance-08'] },
  async ({ page, secondPage: childPage }) => {
    const { parent, child } = await createFamily({ child: await createAccount({ age: 15, hasHistory: true }) });
    const parentPull = page.waitForResponse(
      (response) => response.url().endsWith('/v1/sync/pull') && response.request().method() === 'POST',
    );
    await openApp(page, { session: parent, path: '/journal' });
    await expect(page).toHaveURL(/\/parent$/);
    expect(await (await parentPull).text()).not.toContain(child.account.id);

    await page.getByRole('textbox', { name: 'Your note' }).fill(NOTE_TEXT);
    await page.getByRole('button', { name: 'Send to Meera' }).click();
    await expect(page.getByRole('textbox', { name: 'Your note' })).toBeEmpty();

    await openApp(childPage, { session: child });
    await expect(childPage.getByRole('button', { name: /Note from home · Amma/ })).toContainText(NOTE_TEXT);
  },
);

test('a child deletes one note and mutes the rest', { tag: '@parents' }, async ({ page }) => {
  const family = await createFamily();
  await sendNote(family, 'First note');
  await sendNote(family, 'Second note');
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openApp(page, { session: family.child });
  await page.getByRole('button', { name: '2 new notes from home', exact: true }).click();

  await page
    .getByRole('button', { name: /^Delete the note/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Delete note' }).click();
  await expect(page.getByText('Second note')).toHaveCount(0);
  await page.getByRole('switch', { name: /^Mute notes/ }).click();
  await expect(page.getByRole('heading', { name: 'Notes are tucked away' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText(HOME_QUESTION)).toBeVisible();
  await expect(page.getByText(/First note|notes from home/)).toHaveCount(0);
});

test(
  'writing that was unsynced at a withdrawal is backed up once consent returns',
  { tag: '@consent' },
  async ({ page, secondPage }) => {
    const family = await createFamily();
    await openApp(page, { session: family.child, settings: { isAirplaneMode: true } });
    await saveSampleCheckIn(page);
    await revokeConsent(family);
    await setAirplaneMode(page, false);

    await page.getByRole('button', { name: 'Send again' }).click();
    await page.getByRole('button', { name: 'Send it' }).click();
    await expect(page.getByRole('heading', { name: 'One yes to go' })).toBeVisible();
    await answerRequest(await waitForLink(family.parent.account.email), 'approved');
    await page.waitForResponse((response) => response.url().endsWith('/v1/sync/push') && response.status() === 200);

    await openApp(secondPage, { session: await createSecondSession(family.child) });
    await expect(secondPage.getByText('Exams · Sleep')).toBeVisible();
  },
);

test('Enter in the PIN field of the parent page sends the note', { tag: '@parents' }, async ({ page }) => {
  const { parent } = await createFamily();
  const { href } = await requestParentPageLink(parent);
  await setPin(parent);
  await page.goto(href);

  await page.getByRole('textbox', { name: 'Your note' }).fill('Chai at five?');
  await page.getByLabel('Your app PIN').fill(PIN);
  await page.keyboard.press('Enter');
  await expect(page.getByText('Sent. We don’t show when a note is read.')).toBeVisible();
});
