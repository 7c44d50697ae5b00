import { randomInt } from 'node:crypto';
import { callApi, createAccount, createSecondSession, listMessages, waitForMessage } from '../support/dev-api.ts';
import { listPreviewEvents, openApp, openPath, setAirplaneMode } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { expectAccessibleText } from './support/accessibility-tree.ts';
import { addContact, CRISIS_HEADING, saveMoodNote, SUICIDAL_TEXT, waitForStoredContacts } from './support/crisis.ts';

const generatePhoneNumber = () => `+9198${randomInt(1_000_000, 9_999_999)}1`;

test('a high event alerts the contact without a tap', { tag: ['@crisis', '@acceptance-04'] }, async ({ page }) => {
  test.slow();
  const session = await createAccount();
  const phoneNumber = generatePhoneNumber();
  await openApp(page, { session, path: '/contacts' });
  await page.getByRole('button', { name: 'Add a person' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Amma');
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phoneNumber.replace('+91', '0'));
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('switch', { checked: false }).click();
  await page.getByRole('button', { name: 'Turn on' }).click();
  await expect(page.getByRole('switch')).toBeChecked();

  await openPath(page, '/check-in');
  await saveMoodNote(page, SUICIDAL_TEXT);

  await expect(page.getByRole('heading', { name: CRISIS_HEADING })).toBeVisible();
  await expectAccessibleText(page, 'Sent to Amma', 60_000);
  expect(await listMessages(phoneNumber)).toMatchObject([{ text: 'Teen Mental Wellness: Please check in on Meera.' }]);
  expect(await callApi(session, 'GET /v1/crisis-events')).toMatchObject({
    events: [{ severity: 'high', notified: true }],
  });
});

test('a disclosure of abuse alerts only the contact whom the user chooses', { tag: '@crisis' }, async ({ page }) => {
  const session = await createAccount({ age: 16 });
  const phoneNumber = generatePhoneNumber();
  await addContact(session, { name: 'Appa' });
  await addContact(session, { name: 'Kabir', phoneNumber });
  await openApp(page, { session, path: '/check-in' });

  await saveMoodNote(page, 'my dad hits me and I want to die');
  await page.getByRole('button', { name: 'Choose someone' }).click();
  await page.getByRole('button', { name: 'Send alert to Kabir' }).click();

  await waitForMessage(phoneNumber);
  expect(await callApi(session, 'GET /v1/alerts')).toMatchObject({
    alerts: [{ contactName: 'Kabir', isAutomatic: false }],
  });
});

test('a provider failure offers the SMS composer', { tag: '@crisis' }, async ({ page }) => {
  const session = await createAccount();
  await addContact(session, { phoneNumber: '+919876540000' });
  await openApp(page, { session, path: '/check-in' });

  await saveMoodNote(page, SUICIDAL_TEXT);
  await page.getByRole('button', { name: 'Send now' }).click();
  await page.getByRole('button', { name: 'Text Amma from my phone' }).click();

  expect(await listPreviewEvents(page, 'composeMessage')).toEqual([
    { phoneNumber: '+919876540000', text: 'Teen Mental Wellness: Please check in on Meera.' },
  ]);
  expect(await callApi(session, 'GET /v1/crisis-events')).toMatchObject({ events: [{ notified: false }] });
});

test('"Don’t send" while offline holds after a restart and reconnection', { tag: '@crisis' }, async ({ page }) => {
  const session = await createAccount();
  await addContact(session);
  await openApp(page, { session, path: '/check-in' });
  await waitForStoredContacts(page);
  await setAirplaneMode(page, true);

  await saveMoodNote(page, SUICIDAL_TEXT);
  await page.getByRole('button', { name: 'Don’t send' }).click();
  await openPath(page, '/help');
  await setAirplaneMode(page, false);

  await expect.poll(() => callApi(session, 'GET /v1/crisis-events')).toMatchObject({ events: [{ severity: 'high' }] });
  expect(await callApi(session, 'GET /v1/alerts')).toMatchObject({ alerts: [] });
});

test(
  'a safety plan written offline calls a person from a second device',
  { tag: '@safety-plan' },
  async ({ page, secondPage }) => {
    const session = await createAccount();
    await openApp(page, { session, path: '/help', settings: { isAirplaneMode: true } });
    await page.getByRole('button', { name: 'My safety plan' }).click();
    await page.getByRole('button', { name: 'Make my plan' }).click();
    for (let step = 1; step < 4; step += 1) await page.getByRole('button', { name: 'Next' }).click();
    await page.getByRole('textbox', { name: 'Their name' }).fill('Kabir');
    await page.getByRole('textbox', { name: 'Phone number' }).fill('९८७६५ ४०८२७');
    for (let step = 4; step < 7; step += 1) await page.getByRole('button', { name: 'Next' }).click();
    await page.getByRole('button', { name: 'Done' }).click();
    await setAirplaneMode(page, false);
    await expect(page.getByText(/^Backed up/)).toBeVisible();

    await openApp(secondPage, { session: await createSecondSession(session), path: '/help/safety-plan' });
    await secondPage.getByRole('button', { name: 'Call Kabir' }).click();

    expect(await listPreviewEvents(secondPage, 'dialNumber')).toEqual(['9876540827']);
  },
);
