import { randomBytes, randomUUID } from 'node:crypto';
import { DATA_CONSENT_VERSION } from '@wellness/domain';
import { startServerProcess } from '../../../apps/server/test/support/server-process.ts';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  terminateConnections,
} from '../../../dev/server/src/postgres-server.ts';
import { sendHttpRequest, type RequestBody } from './http-client.ts';
import { startOutageProxy } from './outage-proxy.ts';
import { startServiceMocks } from './service-mocks.ts';

export const POLL_OPTIONS = { timeout: 90_000, interval: 200 };

const PROFILE = {
  displayName: 'Meera',
  role: 'youth',
  birthYear: 2005,
  birthMonth: 3,
  countryCode: 'IN',
  subdivisionCode: null,
  timeZone: 'Asia/Kolkata',
  language: 'en',
};

/** Starts replicas of the production entry together, on a new and empty database. Each opens at most 7 connections. */
export async function startDeployment({ replicaCount = 1, variables = {} } = {}) {
  const databaseName = process.env.TEST_DATABASE_PREFIX + randomBytes(4).toString('hex');
  await createDatabaseIfMissing(databaseName);
  const environment = { DATABASE_URL: getDatabaseUrl(databaseName), DATABASE_POOL_SIZE: '4', ...variables };
  const services = await startServiceMocks();
  const proxyByVariable = {};
  for (const [variable, url] of Object.entries(services.environment)) {
    proxyByVariable[variable] = await startOutageProxy(url);
    environment[variable] = proxyByVariable[variable].url;
  }
  const replicas = await Promise.all(Array.from({ length: replicaCount }, () => startServerProcess(environment)));
  let requestCount = 0;

  /** Takes the replicas in turn, like a load balancer without health checks. */
  function sendRequest(route: string, body?: RequestBody, headers = {}) {
    return sendHttpRequest(replicas[requestCount++ % replicaCount].url, route, body, headers);
  }

  async function signUpUser(email = `${randomUUID()}@example.test`) {
    await sendRequest('POST /v1/auth/code', { email, language: 'en' });
    const code = services.getSignInCode(email);
    const { signUpToken } = await sendRequest('POST /v1/auth/sign-in', { email, code, deviceName: 'Phone' });
    const signUp = { signUpToken, profile: PROFILE, dataConsentVersion: DATA_CONSENT_VERSION, deviceName: 'Phone' };
    const { account, tokens } = await sendRequest('POST /v1/auth/sign-up', signUp);
    const headers = { authorization: `Bearer ${tokens.accessToken}` };
    const request = (route: string, body?: RequestBody) => sendRequest(route, body, headers);
    return { userId: account.id, account, tokens, headers, request };
  }

  async function startReplica(index: number) {
    replicas[index] = await startServerProcess(environment);
  }

  async function restartReplica(index: number, signal: NodeJS.Signals) {
    await replicas[index].stop(signal);
    await startReplica(index);
  }

  async function stopDeployment() {
    await Promise.all(replicas.map((replica) => replica.stop('SIGKILL')));
    for (const proxy of Object.values(proxyByVariable)) proxy.stop();
    await Promise.all([services.stop(), dropDatabase(databaseName)]);
  }

  return {
    databaseName,
    environment,
    replicas,
    twilio: services.twilio,
    countSmsRequests: (phoneNumber: string) =>
      services.twilio.requests.filter(({ fields }) => fields.To === phoneNumber).length,
    /** variable holds the address of the service that is down until callback settles. */
    runDuringOutage: (variable: string, callback) => proxyByVariable[variable].runDuringOutage(callback),
    scrapeMetrics: async () => String(await sendHttpRequest(replicas[0].metricsUrl, 'GET /metrics')),
    sendRequest,
    signUpUser,
    startReplica,
    restartReplica,
    terminateConnections: () => terminateConnections(databaseName),
    stop: stopDeployment,
  };
}
