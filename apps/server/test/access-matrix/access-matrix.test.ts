import { globSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { buildInjectOptions } from '../support/test-client.ts';
import { createTestServer } from '../support/test-server.ts';
import { EVERYONE, type AccessRule, type CallerName, type RuleByRoute } from './access-rule.ts';
import { readOwnerRows } from './owner-rows.ts';
import { BOOK_MARKER, createScenario, PRIVATE_MARKER } from './scenario.ts';

const server = await createTestServer();
afterAll(server.close);
const sharedScenario = await createScenario(server);

const ruleModules = await Promise.all(
  globSync(`${import.meta.dirname}/routes/*.ts`).map((filePath) => import(filePath)),
);
const ruleByRoute: RuleByRoute = Object.assign({}, ...ruleModules.map(({ rules }) => rules));

/** The owner's response to these holds PRIVATE_MARKER, which shows that a leak would be detected. */
const MARKED_ROUTES = [
  'GET /v1/account',
  'GET /v1/attachments/:attachmentId',
  'GET /v1/chat/messages',
  'GET /v1/contacts',
  'GET /v1/devices',
  'GET /v1/invites',
  'GET /v1/supporter-notes/:noteId',
  'POST /v1/sync/pull',
];
const READABLE_MARKERS_BY_CALLER = { owner: [PRIVATE_MARKER, BOOK_MARKER], member: [BOOK_MARKER] };

/** Calls route as every caller. The owner and the writers go last, because their calls can use up the subject. */
async function callRoute(route: string, rule: AccessRule) {
  const scenario = rule.needsNewScenario ? await createScenario(server) : sharedScenario;
  const commonInput = (await rule.prepareInput?.(scenario)) ?? {};
  const responses: { callerName: CallerName; statusCode: number; markers: string[] }[] = [];

  async function sendRequests(callerName: CallerName) {
    for (const input of (await rule.listInputs?.(scenario, callerName)) ?? [commonInput]) {
      const options = { ...buildInjectOptions(route, input), headers: input.headers };
      const { statusCode, body } = await scenario.callers[callerName].inject(options);
      // A page may repeat an address that the caller typed.
      const markers = [PRIVATE_MARKER, BOOK_MARKER].filter(
        (marker) => body.includes(marker) && !JSON.stringify(input).includes(marker),
      );
      responses.push({ callerName, statusCode, markers });
    }
  }

  const writers = new Set<CallerName>([...(rule.writers ?? []), 'owner']);
  const rowsBefore = await readOwnerRows(server.database, scenario);
  for (const callerName of EVERYONE.filter((name) => !writers.has(name))) await sendRequests(callerName);
  const rowsAfter = await readOwnerRows(server.database, scenario);
  for (const callerName of writers) await sendRequests(callerName);
  return { responses, rowsBefore, rowsAfter };
}

it('has a rule for exactly the routes of the server', () => {
  expect(Object.keys(ruleByRoute).sort()).toEqual([...server.app.accessByRoute.keys()].sort());
});

describe.each(Object.entries(ruleByRoute))('%s', (route, rule) => {
  let result: Awaited<ReturnType<typeof callRoute>>;
  beforeAll(async () => {
    result = await callRoute(route, rule);
  });

  it('serves the listed callers and refuses the others', () => {
    const unexpectedResponses = result.responses.filter(
      ({ callerName, statusCode }) => statusCode >= 500 || statusCode < 400 !== rule.succeeds.includes(callerName),
    );
    expect(unexpectedResponses.map(({ callerName, statusCode }) => `${callerName}: ${statusCode}`)).toEqual([]);
  });

  it('gives nobody else the owner’s data', () => {
    const leaks = result.responses.filter(({ callerName, markers }) =>
      markers.some((marker) => !READABLE_MARKERS_BY_CALLER[callerName]?.includes(marker)),
    );
    expect(leaks).toEqual([]);
  });

  if (MARKED_ROUTES.includes(route)) {
    it('gives the owner their own data', () => {
      expect(result.responses).toContainEqual({ callerName: 'owner', statusCode: 200, markers: [PRIVATE_MARKER] });
    });
  }

  it('lets only the listed writers change the owner’s rows', () => {
    expect(result.rowsAfter).toEqual(result.rowsBefore);
  });
});
