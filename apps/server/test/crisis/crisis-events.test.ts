import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@wellness/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { runUserTransaction } from '../../src/database/user-transaction.ts';
import { findCrisisWindow, recordCrisisEvent } from '../../src/features/crisis/crisis-service.ts';
import { advanceAlertQueue, createUserWithContact } from '../contacts/alert-fixtures.ts';
import { createReport } from '../contacts/alert-samples.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
afterAll(server.close);

const LOW_PANIC = { primaryCategory: 'panic', categories: ['panic'], severity: 'low' };

let user;
beforeEach(async () => {
  user = await createUserWithContact(server);
});

const findWindow = () => findCrisisWindow(server.context, server.database, user.owner);
const getHelpPage = async (url) => (await server.signedOutClient.inject({ url })).body;

describe('crisis events', () => {
  it('merges results for one text into the highest severity and all categories', async () => {
    const id = randomUUID();
    await user.sendReports([{ id }, { id, ...LOW_PANIC }]);
    expect(await user.listEvents()).toMatchObject([{ severity: 'high', categories: ['suicidal_ideation', 'panic'] }]);
  });

  it('refuses a report that holds text', async () => {
    await expect(user.sendReport({ text: 'private' })).rejects.toMatchObject({ code: 'request_invalid' });
  });

  it('does not merge into the event of another user', async () => {
    const id = randomUUID();
    await user.sendReport({ id, ...LOW_PANIC });
    await (await createUserWithContact(server)).sendReport({ id });
    expect(await user.listEvents()).toMatchObject([{ severity: 'low' }]);
  });

  it('sends no alert when the transaction of the event rolls back', async () => {
    const transactionResult = runUserTransaction(server.database, user.userId, async (transaction) => {
      await recordCrisisEvent(server.context, transaction, user.owner, createReport(server.clock.getCurrentTime()));
      throw new Error('rollback');
    });
    await expect(transactionResult).rejects.toThrow('rollback');
    await advanceAlertQueue(server);
    expect(user.listTexts()).toEqual([]);
  });
});

describe('findCrisisWindow', () => {
  it.each([
    ['high', DAY_MS - 1, true],
    ['high', DAY_MS, false],
    ['low', HOUR_MS - 1, true],
    ['low', HOUR_MS, false],
  ])('after a %s event and %i ms, finding a window is %s', async (severity, elapsedMs, expected) => {
    await user.sendReport({ severity });
    server.clock.advanceTime(elapsedMs);
    expect((await findWindow()) !== null).toBe(expected);
  });

  it('keeps a high event in view after a later low one', async () => {
    await user.sendReports([{}, LOW_PANIC]);
    expect(await findWindow()).toMatchObject({ severity: 'high', categories: ['suicidal_ideation', 'panic'] });
  });
});

describe('GET /help', () => {
  it('says that a free helpline is free', async () => {
    expect(await getHelpPage('/help?country=IN')).toContain('Free · 24 hours');
  });

  it('links to the hotlines of the requested country', async () => {
    expect(await getHelpPage('/help?country=ES')).toContain('href="tel:024"');
  });

  it('names WhatsApp on a link that opens it', async () => {
    expect(await getHelpPage('/help?country=IN')).toContain('href="https://wa.me/919999666555">Chat on WhatsApp<');
  });

  it('falls back to the country of the region for a damaged link', async () => {
    expect(await getHelpPage('/help?country=x&country=y&source=mail')).toContain('href="tel:14416"');
  });

  it('states the closing time of a line with limited hours', async () => {
    server.clock.setTime('2027-08-10T12:00:00+05:30');
    expect(await getHelpPage('/help?country=IN')).toMatch(/Open until 8:00\sPM \(India Time\)/);
  });
});
