import type { Api, ApiRoute } from '@wellness/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import type Joi from 'joi';
import type { Caller, RouteAccess } from './route-access.ts';
import { validateInput } from './validation.ts';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type InputName = 'params' | 'query' | 'body';
type RouteInput<Route extends ApiRoute> = Pick<Api[Route], InputName & keyof Api[Route]>;

interface RequestScope<Access extends RouteAccess> {
  caller: Access extends 'public' ? null : Caller;
  request: FastifyRequest;
  reply: FastifyReply;
}

interface CommonOptions<Access extends RouteAccess> extends Pick<RouteOptions, 'bodyLimit' | 'errorHandler'> {
  access: Access;
}

type JsonRouteOptions<Route extends ApiRoute, Access extends RouteAccess> = CommonOptions<Access> & {
  [Name in keyof RouteInput<Route>]: Joi.AnySchema<RouteInput<Route>[Name]>;
} & {
  handler: (
    input: RouteInput<Route> & RequestScope<Access>,
  ) => Api[Route]['response'] | Promise<Api[Route]['response']>;
};

export interface RawRouteOptions<
  Access extends RouteAccess,
  Params,
  Query,
  Body,
  Result = unknown,
> extends CommonOptions<Access> {
  params?: Joi.AnySchema<Params>;
  query?: Joi.AnySchema<Query>;
  body?: Joi.AnySchema<Body>;
  handler: (input: { params: Params; query: Query; body: Body } & RequestScope<Access>) => Result;
}

/**
 * Registers a route that is outside the Api type: a stream, binary transfer or provider callback.
 * handler returns the payload or the reply. A result of undefined becomes status 204.
 */
export function registerRawRoute<Access extends RouteAccess, Params = undefined, Query = undefined, Body = undefined>(
  app: FastifyInstance,
  route: `${Method} /${string}`,
  { access, params, query, body, handler, ...routeOptions }: RawRouteOptions<Access, Params, Query, Body>,
): void {
  const [method, url] = route.split(' ') as [Method, string];
  app.route({
    ...routeOptions,
    method,
    url,
    config: { access },
    async handler(request, reply) {
      const payload = await handler({
        // Values in a URL are always strings, so only they are converted.
        params: (params && validateInput(params, request.params, { convert: true })) as Params,
        query: (query && validateInput(query, request.query, { convert: true })) as Query,
        body: (body && validateInput(body, request.body)) as Body,
        caller: request.caller as RequestScope<Access>['caller'],
        request,
        reply,
      });
      if (payload === undefined && !reply.raw.headersSent) reply.code(204);
      return payload;
    },
  });
}

/** Registers a JSON route. The compiler requires a schema for each of params, query and body that Api declares. */
export function registerRoute<Route extends ApiRoute, Access extends RouteAccess>(
  app: FastifyInstance,
  route: Route,
  options: JsonRouteOptions<NoInfer<Route>, Access>,
): void {
  // TypeScript cannot relate the two option types while Route is generic.
  registerRawRoute(app, route, options as unknown as RawRouteOptions<Access, unknown, unknown, unknown>);
}
