import { randomUUID } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import { ACCOUNT_STATES, ROLES, type AccountState, type Role } from '@wellness/domain';
import { fastify, type InjectOptions } from 'fastify';
import { afterAll, describe, expect, it } from 'vitest';
import { enforceRouteAccess } from '../../src/http/route-access.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
afterAll(server.close);

/** Each feature lists its routes that are public or serve an inactive account, in a JSON file in this directory. */
const allowLists = globSync('*.json', { cwd: import.meta.dirname }).map((fileName) =>
  JSON.parse(readFileSync(new URL(fileName, import.meta.url), 'utf8')),
);
const listAllowedRoutes = (kind: string) => allowLists.flatMap((allowList) => allowList[kind] ?? []).sort();

const routes = [...server.app.accessByRoute];
const protectedRoutes = routes.flatMap(([route, access]) =>
  access === 'public' ? [] : [{ route, roles: access.roles, states: access.states ?? ['active'] }],
);
const users = await Promise.all(
  ROLES.flatMap((role) => ACCOUNT_STATES.map((state) => server.createUser({ role, state }))),
);

async function getErrorCode(route: string, caller?: { role: Role; state: AccountState }) {
  const user = users.find(({ account }) => account.role === caller?.role && account.state === caller.state);
  const [method, pattern] = route.split(' ') as [InjectOptions['method'], string];
  const response = await (user ?? server.signedOutClient).inject({
    method,
    url: pattern.replace(/:\w+/g, randomUUID()),
  });
  return response.json().code;
}

describe('route table', () => {
  it('has exactly the public routes of the allow-lists', () => {
    const publicRoutes = routes.filter(([, access]) => access === 'public').map(([route]) => route);
    expect(publicRoutes.sort()).toEqual(listAllowedRoutes('public'));
  });

  it.each(['pending_consent', 'deleted'] as const)(
    'serves state %s on exactly the routes of the allow-lists',
    (state) => {
      const servedRoutes = protectedRoutes.filter(({ states }) => states.includes(state)).map(({ route }) => route);
      expect(servedRoutes.sort()).toEqual(listAllowedRoutes(state));
    },
  );

  it('refuses to register a route that declares no access', () => {
    const app = fastify();
    enforceRouteAccess(app, () => Promise.reject(new Error('not called')));
    expect(() => app.get('/forgotten', () => 'data')).toThrow('GET /forgotten declares no access');
  });
});

describe.each(protectedRoutes)('$route', ({ route, roles, states }) => {
  const refusedStates = [
    ['pending_consent', 'consent_required'],
    ['deleted', 'account_deleted'],
    ['active', 'forbidden'],
  ].filter(([state]) => !states.includes(state));

  it('refuses a signed-out caller', async () => {
    expect(await getErrorCode(route)).toBe('access_token_invalid');
  });

  it.each(refusedStates)('refuses state %s with %s', async (state, expectedCode) => {
    expect(await getErrorCode(route, { role: roles[0], state })).toBe(expectedCode);
  });

  it.each(ROLES.filter((role) => !roles.includes(role)))('refuses role %s', async (role) => {
    expect(await getErrorCode(route, { role, state: states[0] })).toBe('forbidden');
  });
});
