import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createFakePorts } from '../fakes/create-fake-ports';
import { createErrorResponse } from '../fakes/fake-api';
import { mockTranslations } from '../support/mock-translations';
import { renderApp } from '../support/render-app';

const TOKEN = `eu-${'a'.repeat(40)}`;
const LINK_PATH = `/v1/consent-links/${TOKEN}`;
const OPEN_LINK = { errorCode: null, language: 'en', region: 'eu', childName: 'Meera', isNameRequired: false };
const CHILDREN = ['Meera', 'Rohan'].map((name) => ({ id: name, name, hasConsent: true, offeredPhoneNumber: null }));

const pressControl = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const typeNote = async (text) => fireEvent.changeText(await screen.findByLabelText('Your note'), text);

function renderConsentLink(link = OPEN_LINK) {
  const ports = createFakePorts();
  ports.api.setHandler(`GET ${LINK_PATH}`, () => link);
  return renderApp(`/consent/${TOKEN}`, { account: { state: 'pending_consent', region: 'in' }, ports });
}

function renderDashboard(ports = createFakePorts()) {
  ports.api.setHandler('GET /v1/children', () => ({ children: CHILDREN }));
  return renderApp('/parent', { account: { role: 'parent' }, ports });
}

describe('consent link', () => {
  it('is sent to the region of its token, not to that of the signed-in account', async () => {
    const { ports } = await renderConsentLink();
    await screen.findByText('Meera is asking for your permission');
    expect(ports.api.listRequests(`GET ${LINK_PATH}`)[0].url).toBe(`https://eu.api.test${LINK_PATH}`);
  });

  it('is shown in the language of the parent on an English phone', async () => {
    mockTranslations('consent-message', { request: { title: '{{name}} அனுமதி கேட்கிறார்' } });
    await renderConsentLink({ ...OPEN_LINK, language: 'ta' });
    expect(await screen.findByText('Meera அனுமதி கேட்கிறார்')).toBeOnTheScreen();
  });

  it('opens help in the language of the parent', async () => {
    mockTranslations('ui', { getHelpNow: 'உடனே உதவி', close: 'மூடு' });
    const app = await renderConsentLink({ ...OPEN_LINK, language: 'ta' });
    await pressControl('button', 'உடனே உதவி');
    await waitFor(() => expect(app.getPathname()).toBe('/help'));
    expect(await screen.findByRole('button', { name: 'மூடு' })).toBeOnTheScreen();
  });

  it('says so when it was revoked while the form was open', async () => {
    const { ports } = await renderConsentLink();
    await screen.findByText('Meera is asking for your permission');
    ports.api.setHandler(`POST ${LINK_PATH}`, () => createErrorResponse('link_revoked'));
    ports.api.setHandler(`GET ${LINK_PATH}`, () => ({ errorCode: 'link_revoked', language: 'en' }));
    await pressControl('button', 'Decline');
    expect(await screen.findByText('This request is no longer open')).toBeOnTheScreen();
  });
});

describe('parent dashboard', () => {
  it('repeats a failed note with the same id and text after a restart', async () => {
    const { ports, unmount } = await renderDashboard();
    await typeNote('Chai at five?');
    await pressControl('button', 'Send to Meera');
    await screen.findByText(/couldn’t connect/);
    await unmount();

    await renderDashboard(ports);
    await pressControl('button', 'Send to Meera');
    const listBodies = () => ports.api.listRequests('POST /v1/children/Meera/notes').map(({ body }) => body);
    await waitFor(() => expect(listBodies()[1]).toEqual({ id: listBodies()[0].id, text: 'Chai at five?' }));
  });

  it('does not carry a note over to a sibling', async () => {
    await renderDashboard();
    await typeNote('Only for Meera');
    await pressControl('radio', 'Rohan');
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('');
  });
});
