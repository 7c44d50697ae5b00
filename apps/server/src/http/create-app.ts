import { randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import { MINUTE_MS } from '@wellness/domain';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { AppError } from '../app-error.ts';
import { handleError } from './error-handler.ts';
import { registerJsonParser } from './json-parser.ts';
import { ContentFreeLogController } from './log-controller.ts';

/** A route that takes more sets its own bodyLimit. */
const DEFAULT_BODY_LIMIT_BYTES = 256 * 1024;
/** Long enough to upload an attachment over a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;
/** Long enough for a signed token in a link. */
const MAX_PATH_PARAMETER_LENGTH = 1024;

/** Pages run no script and load nothing from another origin. */
const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  styleSrc: ["'self'"],
  fontSrc: ["'self'"],
  imgSrc: ["'self'"],
  formAction: ["'self'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

/** Built once here, whereas @fastify/helmet builds it for each request. */
const setSecurityHeaders = helmet({
  contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
});

/** Creates a Fastify instance with the parsers, headers, logging and error handling that all routes share. */
export async function createApp(logger: FastifyBaseLogger, trustedProxies: string[]): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: logger,
    logController: new ContentFreeLogController(),
    genReqId: () => randomUUID(),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_PATH_PARAMETER_LENGTH },
    exposeHeadRoutes: false,
    frameworkErrors: handleError,
  });
  app.decorate('accessByRoute', new Map());
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new AppError('not_found', 'No route matches the method and path');
  });

  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  // close() ends only the currently idle connections, and would wait for the others' keep-alive timeout.
  app.addHook('onResponse', (_request, _reply, done) => {
    if (!app.server.listening) app.server.closeIdleConnections();
    done();
  });

  registerJsonParser(app);
  await app.register(formBody);
  return app;
}
