import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { POLL_OPTIONS, startDeployment } from './support/deployment.ts';
import { sendHttpRequest } from './support/http-client.ts';
import {
  addContact,
  createEntryRecord,
  listAlertStatuses,
  pullAllRecords,
  pushRecords,
  sendChatMessage,
} from './support/user-actions.ts';

const WRITER_COUNT = 4;
const RETRY_DELAY_MS = 20;

const deployment = await startDeployment({ replicaCount: 2 });
afterAll(deployment.stop);

/** Repeats a request after a lost connection or a server error, as the phone does. Resolves to its outcome. */
async function retryRequest(sendRequest) {
  try {
    await sendRequest();
    return 'accepted';
  } catch (error) {
    if (error.status < 500) return error.code;
    await setTimeout(RETRY_DELAY_MS);
    return retryRequest(sendRequest);
  }
}

function sendConcurrently(requestCount: number, sendRequest) {
  const ids = Array.from({ length: requestCount }, () => randomUUID());
  return ids.map((id) => retryRequest(() => sendRequest(id)));
}

/** Pushes new records without a pause, and repeats none. */
function startWriters(user) {
  const writes = { acknowledgedIds: [], failureCount: 0, isRunning: true };
  const writers = Array.from({ length: WRITER_COUNT }, async () => {
    while (writes.isRunning) {
      const record = createEntryRecord(user.userId);
      await pushRecords(user, [record]).then(
        () => writes.acknowledgedIds.push(record.id),
        () => (writes.failureCount += 1),
      );
    }
  });

  async function waitForWrites() {
    const expectedCount = writes.acknowledgedIds.length + 10;
    await vi.waitUntil(() => writes.acknowledgedIds.length >= expectedCount, { ...POLL_OPTIONS, interval: 10 });
  }

  async function stopWriters() {
    writes.isRunning = false;
    await Promise.all(writers);
    return writes;
  }

  return { waitForWrites, stopWriters };
}

async function killReplica(waitForWrites) {
  await deployment.replicas[0].stop('SIGKILL');
  await waitForWrites();
}

async function terminateConnectionsRepeatedly(waitForWrites) {
  for (let roundIndex = 0; roundIndex < 5; roundIndex += 1) {
    await deployment.terminateConnections();
    await waitForWrites();
  }
}

describe.each([
  ['pg_terminate_backend on every connection', terminateConnectionsRepeatedly, []],
  ['SIGKILL of one replica', killReplica, [0]],
])('%s, during writes, alerts and chat on two replicas', (_name, injectFault, killedReplicaIndexes) => {
  let user, contact, writes, alertOutcomes;

  beforeAll(async () => {
    user = await deployment.signUpUser();
    contact = await addContact(user);
    const { waitForWrites, stopWriters } = startWriters(user);
    await waitForWrites();
    const alertRequests = sendConcurrently(14, contact.sendAlert);
    const chatRequests = sendConcurrently(24, (id) => sendChatMessage(user, 'hello', id));
    await Promise.race(alertRequests);

    await injectFault(waitForWrites);

    writes = await stopWriters();
    alertOutcomes = await Promise.all(alertRequests);
    await Promise.all(chatRequests);
    await Promise.all(killedReplicaIndexes.map(deployment.startReplica));
  });

  it('interrupts writes', () => {
    expect(writes.failureCount).toBeGreaterThan(0);
  });

  it('loses no acknowledged write', async () => {
    const storedIds = new Set((await pullAllRecords(user)).map(({ id }) => id));
    expect(writes.acknowledgedIds.filter((id) => !storedIds.has(id))).toEqual([]);
  });

  it('accepts exactly the daily limit of 10 alerts', () => {
    expect(alertOutcomes.filter((outcome) => outcome === 'accepted')).toHaveLength(10);
  });

  it('sends every acknowledged alert', async () => {
    await expect.poll(() => listAlertStatuses(user), POLL_OPTIONS).toEqual(Array(10).fill('sent'));
    expect(deployment.countSmsRequests(contact.phoneNumber)).toBeGreaterThanOrEqual(10);
  });

  it('stores exactly the daily limit of 20 chat messages', async () => {
    expect((await user.request('GET /v1/chat/messages')).messages).toHaveLength(20);
  });

  it('leaves both replicas ready', async () => {
    const responses = deployment.replicas.map(({ url }) => sendHttpRequest(url, 'GET /health/ready'));
    expect(await Promise.all(responses)).toEqual([{ status: 'ok' }, { status: 'ok' }]);
  });
});
