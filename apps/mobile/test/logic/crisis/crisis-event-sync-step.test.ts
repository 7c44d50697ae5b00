import { QueryClient } from '@tanstack/react-query';
import { describe, expect, it } from 'vitest';
import { ApiError } from '../../../src/data/api/api-error';
import { createValueStore } from '../../../src/data/values/value-store';
import { CONTACTS_QUERY_KEY } from '../../../src/features/contacts/contacts-cache';
import { createCrisisEventSyncStep } from '../../../src/features/crisis/crisis-event-sync-step';
import { enqueueAlertCancellation, enqueueCrisisReport } from '../../../src/features/crisis/crisis-outbox';
import { FakeDeviceClock } from '../../fakes/core-fakes';
import { MemoryStorageProvider } from '../../fakes/memory-storage';

const NOW = '2027-01-08T04:11:00.000Z';

function createPhone(handleRequest = (_requestCount) => undefined) {
  const accountValues = createValueStore(new MemoryStorageProvider().openStorage('account'));
  const queryClient = new QueryClient();
  queryClient.setQueryData(CONTACTS_QUERY_KEY, { contacts: [], areAlertsPaused: false });
  const requests = [];
  const apiClient = {
    async request(_route, input) {
      requests.push(input?.body.reports.map(({ id, canAlert }) => ({ id, canAlert })) ?? 'cancel');
      handleRequest(requests.length);
      return { alerts: [], serverTime: NOW };
    },
  };
  return {
    requests,
    step: createCrisisEventSyncStep({ accountValues, apiClient, queryClient, clock: new FakeDeviceClock() }),
    getContactList: () => queryClient.getQueryData(CONTACTS_QUERY_KEY),
    enqueueReport: (id, categories = ['self_harm']) =>
      enqueueCrisisReport(accountValues, { id, categories, severity: 'high', canAlert: true, createdAt: NOW }),
    enqueueCancellation: () => enqueueAlertCancellation(accountValues),
  };
}

function createFailingPhone(code) {
  return createPhone(() => {
    throw new ApiError(code, code);
  });
}

describe('crisis event sync step', () => {
  it('sends queued reports in one request', async () => {
    const phone = createPhone();
    phone.enqueueReport('a');
    phone.enqueueReport('b');
    await phone.step.run();
    expect(phone.requests).toMatchObject([[{ id: 'a' }, { id: 'b' }]]);
  });

  it.each([
    ['abuse', true],
    ['self_harm', false],
  ])('after sending a report of %s, the cached areAlertsPaused is %s', async (category, expected) => {
    const phone = createPhone();
    phone.enqueueReport('a', [category]);
    await phone.step.run();
    expect(phone.getContactList().areAlertsPaused).toBe(expected);
  });

  it('keeps a report whose request failed', async () => {
    const phone = createFailingPhone('network_unavailable');
    phone.enqueueReport('a');
    await expect(phone.step.run()).rejects.toThrow();
    expect(phone.step.countPending()).toBe(1);
  });

  it('keeps a report without asking for a retry while consent is revoked', async () => {
    const phone = createFailingPhone('consent_required');
    phone.enqueueReport('a');
    await phone.step.run();
    expect(phone.step.countPending()).toBe(1);
  });

  it('sends a report that was queued during a request', async () => {
    const phone = createPhone((requestCount) => requestCount === 1 && phone.enqueueReport('b'));
    phone.enqueueReport('a');
    await phone.step.run();
    expect(phone.requests).toMatchObject([[{ id: 'a' }], [{ id: 'b' }]]);
  });

  it('cancels on the server when "Don’t send" is pressed during the request', async () => {
    const phone = createPhone((requestCount) => requestCount === 1 && phone.enqueueCancellation());
    phone.enqueueReport('a');
    await phone.step.run();
    expect(phone.requests).toEqual([[{ id: 'a', canAlert: true }], 'cancel']);
  });

  it('applies "Don’t send" to earlier reports only', async () => {
    const phone = createPhone();
    phone.enqueueReport('a');
    phone.enqueueCancellation();
    phone.enqueueReport('b');
    await phone.step.run();
    expect(phone.requests).toEqual([
      'cancel',
      [
        { id: 'a', canAlert: false },
        { id: 'b', canAlert: true },
      ],
    ]);
  });
});
