import { ACCOUNT_STATES, ROLES, type Account, type AccountState, type ErrorCode, type Role } from '@wellness/domain';
import type { FastifyInstance } from 'fastify';
import { AppError } from '../app-error.ts';
import type { DataKey } from '../database/data-key.ts';

export interface Caller {
  userId: string;
  sessionId: string;
  account: Account;
  dataKey: DataKey;
}

interface AccountAccess {
  roles: readonly Role[];
  /** Defaults to active only. */
  states?: readonly AccountState[];
}

export type RouteAccess = 'public' | AccountAccess;

export const ANY_ACCOUNT_ACCESS: AccountAccess = { roles: ROLES, states: ACCOUNT_STATES };

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: RouteAccess;
  }
  interface FastifyInstance {
    /** The declared access of every route, keyed by `METHOD path`. */
    accessByRoute: Map<string, RouteAccess>;
  }
  interface FastifyRequest {
    /** Null on a public route. */
    caller: Caller | null;
  }
}

const ERROR_CODE_BY_REFUSED_STATE: Record<AccountState, ErrorCode> = {
  pending_consent: 'consent_required',
  deleted: 'account_deleted',
  active: 'forbidden',
};

function assertAccess({ role, state }: Account, { roles, states = ['active'] }: AccountAccess): void {
  if (!states.includes(state)) {
    throw new AppError(ERROR_CODE_BY_REFUSED_STATE[state], `This route does not serve state=${state}`);
  }
  if (!roles.includes(role)) throw new AppError('forbidden', `This route does not serve role=${role}`);
}

/** Refuses to register a route of app that declares no access, and enforces the access of the others. */
export function enforceRouteAccess(
  app: FastifyInstance,
  authenticateCaller: (accessToken: string) => Promise<Caller>,
): void {
  app.decorateRequest('caller', null);

  app.addHook('onRoute', ({ method, url, config }) => {
    const route = `${String(method)} ${url}`;
    if (!config?.access) throw new Error(`${route} declares no access; use registerRoute or registerRawRoute`);
    app.accessByRoute.set(route, config.access);
  });

  // preParsing runs before the body is read, so a refused upload is never buffered.
  app.addHook('preParsing', async (request) => {
    const { access = { roles: [] } } = request.routeOptions.config;
    if (access === 'public') return;
    const caller = await authenticateCaller(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
    assertAccess(caller.account, access);
    request.caller = caller;
  });
}
