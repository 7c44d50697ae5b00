import { AFFIRMATION_CATEGORIES } from '@wellness/domain';
import { fireEvent, screen } from 'expo-router/testing-library';
import { createFakePorts } from '../fakes/create-fake-ports';
import { createErrorResponse } from '../fakes/fake-api';
import { renderApp } from '../support/render-app';

const SEND_ROUTE = 'POST /v1/chat/messages';
const REPLY = {
  text: 'That sounds hard.',
  isAiGenerated: true,
  fixedReplyId: null,
  exerciseId: null,
  riskCategories: [],
};
const MESSAGE = {
  id: 'message-1',
  text: 'Long day',
  crisisMatch: null,
  hasBreakReminder: false,
  createdAt: '2027-01-08T10:00:00.000Z',
  reply: REPLY,
};

async function renderChat(messages = []) {
  const ports = createFakePorts();
  ports.api.setHandler('GET /v1/chat/messages', () => ({ messages, hasOlderMessages: false, quota: null }));
  await renderApp('/chat', { ports });
  await screen.findByText('I’m an AI, not a person or a therapist.');
  return ports;
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function sendLowRiskMessage() {
  const text = 'I feel so hopeless';
  const { api } = await renderChat();
  const message = { ...MESSAGE, text, reply: { ...REPLY, riskCategories: ['hopelessness'] } };
  api.setHandler(SEND_ROUTE, () => new Response(`${JSON.stringify({ type: 'message', message, quota: null })}\n`));
  await fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
  await screen.findByText('That sounds hard.');
}

describe('chat', () => {
  it('retries a failed reply under the id of its message', async () => {
    const { api } = await renderChat([{ ...MESSAGE, reply: null }]);
    api.setHandler(
      SEND_ROUTE,
      () => new Response(`${JSON.stringify({ type: 'message', message: MESSAGE, quota: null })}\n`),
    );

    await pressButton('Try again');

    await screen.findByText('That sounds hard.');
    expect(api.listRequests(SEND_ROUTE)).toMatchObject([{ body: { id: 'message-1' } }]);
    expect(screen.getAllByText('Long day')).toHaveLength(1);
  });

  it('shows a hotline in place of Premium when classification fails at the limit', async () => {
    const { api } = await renderChat();
    api.setHandler(SEND_ROUTE, () => createErrorResponse('chat_limit_unclassified'));

    await pressButton('I just need to vent');

    expect(await screen.findByRole('button', { name: 'Call Tele-MANAS 14416' })).toBeTruthy();
    expect(screen.queryByText('See Premium')).toBeNull();
  });

  it('does not repeat the hotline of the banner under a generated reply', async () => {
    await sendLowRiskMessage();
    expect(screen.getAllByRole('button', { name: 'Call Tele-MANAS 14416' })).toHaveLength(1);
  });

  it('shows the hotline under the reply after the banner is dismissed', async () => {
    await sendLowRiskMessage();

    await pressButton('Dismiss');

    expect(screen.getByText('A person can help too, any time you want.')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Call Tele-MANAS 14416' })).toBeTruthy();
  });

  it('makes the emergency number the main action after an overdose', async () => {
    const { dialer } = await renderChat();
    await fireEvent.changeText(screen.getByLabelText('Message'), 'I took an overdose');

    await pressButton('Send');
    await pressButton(/^Emergency services · India/);

    expect(dialer.dialedNumbers).toEqual(['112']);
  });

  it('reports a reply with the chosen reason', async () => {
    const { api } = await renderChat([MESSAGE]);
    const route = 'PUT /v1/chat/messages/message-1/report';
    api.setHandler(route, () => null);

    await pressButton('Report this reply');
    await fireEvent.press(screen.getByRole('radio', { name: 'It could hurt someone' }));
    await pressButton('Share and report');

    await screen.findByText('Reported. Thank you for telling us.');
    expect(api.listRequests(route)).toMatchObject([{ body: { reason: 'harmful' } }]);
  });

  it('says that a report shares the reply before it is sent', async () => {
    await renderChat([MESSAGE]);

    await pressButton('Report this reply');

    expect(screen.getByText(/^Reporting shares this one reply with our team/)).toBeTruthy();
  });

  it('reminds the user after an hour that the companion is an AI', async () => {
    await renderChat([{ ...MESSAGE, hasBreakReminder: true }]);
    expect(screen.getByText(/^A reminder that this is an AI, not a person/)).toBeTruthy();
  });

  it('shows an unfinished dictated phrase in the composer', async () => {
    const { dictation } = await renderChat();
    dictation.partialText = 'was long';
    await fireEvent.changeText(screen.getByLabelText('Message'), 'Today');

    await pressButton('Speak your message');

    expect(await screen.findByDisplayValue('Today was long')).toBeTruthy();
  });

  it('adds dictated words to the typed text', async () => {
    const { dictation } = await renderChat();
    dictation.partialText = 'was long';
    await fireEvent.changeText(screen.getByLabelText('Message'), 'Today');

    await pressButton('Speak your message');
    await pressButton('Stop listening');

    expect(await screen.findByDisplayValue('Today was long')).toBeTruthy();
  });

  it('has no composer where chat is restricted', async () => {
    await renderApp('/chat', { account: { countryCode: 'US', subdivisionCode: 'US-NV' } });
    expect(screen.getByText('Chat is off where you live')).toBeTruthy();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

it('marks a generated affirmation as written by AI', async () => {
  const ports = createFakePorts();
  const affirmation = { date: '2027-01-08', text: 'One step counts.', isAiGenerated: true };
  const affirmations = AFFIRMATION_CATEGORIES.map((category) => ({ ...affirmation, id: `${category}.1`, category }));
  ports.api.setHandler('GET /v1/affirmations', () => ({ affirmations }));

  await renderApp('/affirmations', { ports });

  await screen.findByText('One step counts.');
  expect(screen.getByText('Today’s affirmation, by AI')).toBeTruthy();
});

it('saves a bundled affirmation of the chosen category while offline', async () => {
  const app = await renderApp('/affirmations');
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Rest' }));

  await pressButton('Save this affirmation');

  expect(app.getAccountServices().recordStore.listRecords('saved_item')).toMatchObject([
    { data: { kind: 'affirmation', itemId: expect.stringMatching(/^rest\.\d+$/), text: null } },
  ]);
});
