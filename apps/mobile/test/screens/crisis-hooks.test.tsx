import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { DAY_MS, detectCrisis, HOUR_MS } from '@wellness/domain';
import { ServicesContext } from '../../src/data/services-context';
import { useCrisisCheck } from '../../src/features/crisis/use-crisis-check';
import { useIsInCrisisWindow } from '../../src/features/crisis/use-crisis-window';
import { createServices } from '../../src/root/create-services';
import { createFakePorts } from '../fakes/create-fake-ports';
import { FAKE_API_URLS } from '../fakes/fake-api';
import { createSession } from '../support/create-session';

// The texts that only exam season flags change whenever the classifier is trained.
jest.mock('@wellness/domain', () => ({ ...jest.requireActual('@wellness/domain'), detectCrisis: jest.fn(() => null) }));
jest.mock('../../src/ui/help-button', () => ({ openHelp: jest.fn() }));

const createMatch = (severity) => ({
  primaryCategory: 'self_harm',
  categories: ['self_harm'],
  severity,
  isOwnRisk: true,
});

let ports;
let services;

const getAccountServices = () => services.sessionManager.store.getState().accountServices;

beforeEach(async () => {
  ports = createFakePorts();
  // August is outside India's exam windows.
  ports.clock.currentTime = new Date('2027-08-10T12:00:00+05:30');
  services = createServices(ports, FAKE_API_URLS);
  await services.sessionManager.restoreSession();
  await services.sessionManager.signIn(createSession());
});

afterEach(() => getAccountServices().syncEngine.stop());

async function renderAccountHook(useHook) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
  const { result } = await renderHook(useHook, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });
  return result;
}

async function reportEvent(severity) {
  const { reportMatch } = (await renderAccountHook(useCrisisCheck)).current;
  await act(() => reportMatch({ match: createMatch(severity), source: 'journal' }));
}

describe('useIsInCrisisWindow', () => {
  it.each([
    ['low', HOUR_MS - 1, true],
    ['low', HOUR_MS, false],
    ['high', DAY_MS - 1, true],
    ['high', DAY_MS, false],
  ])('after an offline %s event and %i ms, returns %s', async (severity, elapsedMs, expected) => {
    await reportEvent(severity);
    ports.clock.advanceTime(elapsedMs);
    expect((await renderAccountHook(useIsInCrisisWindow)).current).toBe(expected);
  });

  it('keeps the window of a high event after a later low one', async () => {
    await reportEvent('high');
    await reportEvent('low');
    ports.clock.advanceTime(2 * HOUR_MS);
    expect((await renderAccountHook(useIsInCrisisWindow)).current).toBe(true);
  });

  it('covers an event from another device', async () => {
    const event = { ...createMatch('high'), createdAt: '2027-08-10T00:00:00.000Z' };
    ports.api.setHandler('GET /v1/crisis-events', () => ({ events: [event] }));
    const result = await renderAccountHook(useIsInCrisisWindow);
    await waitFor(() => expect(result.current).toBe(true));
  });
});

describe('useCrisisCheck', () => {
  async function checkText(text) {
    (await renderAccountHook(useCrisisCheck)).current.checkText({ text, source: 'journal' });
  }

  it.each([
    ['2027-08-25', false],
    ['2027-08-24', true],
    ['2027-08-03', true],
    ['2027-08-02', false],
  ])('on 2027-08-10 with an exam on %s, passes isExamSeason=%s', async (date, isExamSeason) => {
    getAccountServices().recordStore.saveRecord({
      type: 'exam_date',
      localDate: date,
      data: { kind: 'exam', name: '', date },
    });
    await checkText('Long day');
    expect(detectCrisis).toHaveBeenLastCalledWith('Long day', { isExamSeason });
  });

  it('checks text when the exam dates cannot be read', async () => {
    jest.spyOn(getAccountServices().recordStore, 'listRecords').mockImplementation(() => {
      throw new Error('Storage is unreadable');
    });
    await checkText('Another day');
    expect(detectCrisis).toHaveBeenLastCalledWith('Another day', { isExamSeason: false });
  });
});
