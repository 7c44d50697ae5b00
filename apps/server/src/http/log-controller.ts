import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Logs the route pattern wherever Fastify would log the URL, which can hold ids and link tokens. */
export class ContentFreeLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, { statusCode, elapsedTime }: FastifyReply): void {
    const { log, method, routeOptions } = request;
    log.info({ method, route: routeOptions.url, statusCode, durationMs: Math.round(elapsedTime) }, 'request completed');
  }

  override streamError(error: Error, request: FastifyRequest): void {
    request.log.warn({ err: error, route: request.routeOptions.url }, 'response stream ended early');
  }

  override headersAlreadySent(error: Error, request: FastifyRequest): void {
    request.log.warn({ err: error, route: request.routeOptions.url }, 'reply was already sent');
  }
}
