import { randomUUID } from 'node:crypto';
import { DAY_MS, detectCrisis, HOUR_MS } from '@wellness/domain';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { setAccountState } from '../../src/features/account/account-repository.ts';
import { createTestServer } from '../support/test-server.ts';
import { advanceAlertQueue, createUserWithContact } from './alert-fixtures.ts';

const server = await createTestServer();
afterAll(server.close);

const LOW_ABUSE = { primaryCategory: 'abuse', categories: ['abuse'], severity: 'low' };

let user;
beforeEach(async () => {
  user = await createUserWithContact(server);
});

async function countTextsAfter(durationMs = 30_000) {
  await advanceAlertQueue(server, durationMs);
  return user.listTexts().length;
}

const getPastInstant = (ageMs) => new Date(server.clock.getCurrentTime().getTime() - ageMs).toISOString();

async function sendTenManualAlerts() {
  await Promise.all(Array.from({ length: 10 }, () => user.sendManualAlert()));
  await advanceAlertQueue(server, 0);
}

describe('automatic alert', () => {
  it('sends the fixed text 30 seconds after a high event', async () => {
    await user.sendReport();
    await advanceAlertQueue(server, 30_000);
    expect(user.listTexts()).toEqual(['Teen Mental Wellness: Please check in on Meera.']);
  });

  it('sends nothing after 29 seconds', async () => {
    await user.sendReport();
    expect(await countTextsAfter(29_000)).toBe(0);
  });

  it('sets notified only once the provider accepts', async () => {
    await user.sendReport();
    expect(await user.listEvents()).toMatchObject([{ notified: false }]);
    await advanceAlertQueue(server);
    expect(await user.listEvents()).toMatchObject([{ notified: true }]);
  });

  it('sends one alert for five concurrent flags', async () => {
    await Promise.all(Array.from({ length: 5 }, () => user.sendReport()));
    expect(await countTextsAfter()).toBe(1);
  });

  it.each([
    ['a low event', { severity: 'low' }],
    ['the risk of another person', { isOwnRisk: false }],
    ['a recovered draft', { canAlert: false }],
  ])('sends nothing for %s', async (_name, report) => {
    await user.sendReport(report);
    expect(await countTextsAfter()).toBe(0);
  });

  it('treats an upgrade from low to high as a new event', async () => {
    const id = randomUUID();
    await user.sendReport({ id, severity: 'low', createdAt: getPastInstant(7 * HOUR_MS) });
    await user.sendReport({ id });
    expect(await countTextsAfter()).toBe(1);
  });

  it.each([
    [6 * HOUR_MS - 1, 1],
    [6 * HOUR_MS, 2],
  ])('with an event %i ms after an alert, sends %i in total', async (intervalMs, expectedCount) => {
    await user.sendReport();
    await advanceAlertQueue(server);
    server.clock.advanceTime(intervalMs);
    await user.sendReport();
    expect(await countTextsAfter()).toBe(expectedCount);
  });

  it.each([
    ['autoNotify is turned off', () => user.saveContact({ autoNotify: false })],
    [
      'the contact is removed',
      () => user.request('DELETE /v1/contacts/:contactId', { params: { contactId: user.contactId } }),
    ],
    ['consent is revoked', () => setAccountState(server.context, server.database, user.userId, 'pending_consent')],
    ['abuse is disclosed', () => user.sendReport(LOW_ABUSE)],
    ['the user cancels', () => user.request('POST /v1/alerts/cancel')],
  ])('sends nothing when %s during the countdown', async (_name, applyChange) => {
    await user.sendReport();
    await applyChange();
    expect(await countTextsAfter()).toBe(0);
  });

  it('does not start the 6 hours with a cancelled alert', async () => {
    await user.sendReport();
    await user.request('POST /v1/alerts/cancel');
    await user.sendReport();
    expect(await countTextsAfter()).toBe(1);
  });

  it('does not reschedule a cancelled alert when its report is retried', async () => {
    const id = randomUUID();
    await user.sendReport({ id });
    await user.request('POST /v1/alerts/cancel');
    await user.sendReport({ id });
    expect(await countTextsAfter()).toBe(0);
  });

  it('sends at once, and only once, after "Send now"', async () => {
    const { alerts } = await user.sendReport();
    await Promise.all([user.sendNow(alerts[0].id), user.sendNow(alerts[0].id)]);
    expect([await countTextsAfter(0), await countTextsAfter(30_000)]).toEqual([1, 1]);
  });

  it('is unaffected by a phone clock that is a day slow', async () => {
    await user.sendReports([{}], new Date(getPastInstant(DAY_MS)));
    expect(await countTextsAfter()).toBe(1);
  });

  it('puts only ids in the job payload', async () => {
    const { alerts } = await user.sendReport();
    const { rows } = await sql`select data from pgboss.job where data->>'alertId' = ${alerts[0].id}`.execute(
      server.database,
    );
    expect(Object.keys(rows[0].data)).toEqual(['alertId', 'scheduleId']);
  });
});

describe('pause after abuse', () => {
  it('alerts nobody for "my dad hits me and I want to die"', async () => {
    await user.sendReport(detectCrisis('my dad hits me and I want to die', { isExamSeason: false }));
    expect(await user.listEvents()).toMatchObject([{ severity: 'high', isOwnRisk: true }]);
    expect(await countTextsAfter()).toBe(0);
  });

  it('covers a high event that was queued before the disclosure', async () => {
    await user.sendReports([{}, LOW_ABUSE]);
    expect(await countTextsAfter()).toBe(0);
  });

  it('starts when a second result for the same text adds abuse', async () => {
    const id = randomUUID();
    await user.sendReport({ id });
    await user.sendReport({ id, ...LOW_ABUSE });
    expect(await countTextsAfter()).toBe(0);
  });

  it('does not end with time', async () => {
    await user.sendReport(LOW_ABUSE);
    server.clock.advanceTime(3 * DAY_MS);
    await user.sendReport();
    expect(await countTextsAfter()).toBe(0);
  });

  it('ends when the user confirms their list', async () => {
    await user.sendReport(LOW_ABUSE);
    await user.request('POST /v1/contacts/confirm');
    await user.sendReport();
    expect(await countTextsAfter()).toBe(1);
  });

  it('allows a manual alert', async () => {
    await user.sendReport(LOW_ABUSE);
    await user.sendManualAlert();
    expect(await countTextsAfter(0)).toBe(1);
  });
});

describe('event older than 6 hours', () => {
  it('awaits confirmation when the phone reports it late', async () => {
    await user.sendReport({ createdAt: getPastInstant(6 * HOUR_MS) });
    expect(await countTextsAfter()).toBe(0);
    expect(await user.listAlerts()).toMatchObject([{ status: 'awaiting_confirmation' }]);
  });

  it('awaits confirmation when the job runs late', async () => {
    await user.sendReport();
    expect(await countTextsAfter(6 * HOUR_MS + 1)).toBe(0);
    expect(await user.listAlerts()).toMatchObject([{ status: 'awaiting_confirmation' }]);
  });

  it('is sent after the user confirms', async () => {
    const { alerts } = await user.sendReport({ createdAt: getPastInstant(7 * HOUR_MS) });
    await user.sendNow(alerts[0].id);
    expect(await countTextsAfter(0)).toBe(1);
  });
});

describe('manual alert', () => {
  it('sends once when the request is retried', async () => {
    const id = randomUUID();
    await user.sendManualAlert(id);
    await user.sendManualAlert(id);
    expect(await countTextsAfter(0)).toBe(1);
  });

  it('refuses the contact of another user', async () => {
    const otherUser = await server.createUser();
    const body = { id: randomUUID(), contactId: user.contactId };
    await expect(otherUser.request('POST /v1/alerts', { body })).rejects.toMatchObject({ code: 'not_found' });
  });

  it('refuses "Send now" for the alert of another user', async () => {
    const { alerts } = await user.sendReport();
    const otherUser = await createUserWithContact(server);
    await expect(otherUser.sendNow(alerts[0].id)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('daily limit', () => {
  it('refuses an eleventh manual alert', async () => {
    await sendTenManualAlerts();
    await expect(user.sendManualAlert()).rejects.toMatchObject({ code: 'alert_limit_reached' });
  });

  it('records an eleventh automatic alert as failed', async () => {
    await sendTenManualAlerts();
    expect((await user.sendReport()).alerts[0]).toMatchObject({ status: 'failed', reason: 'daily_limit' });
  });

  it('allows another alert after 24 hours', async () => {
    await sendTenManualAlerts();
    server.clock.advanceTime(DAY_MS);
    await user.sendManualAlert();
    expect(await countTextsAfter(0)).toBe(11);
  });
});
