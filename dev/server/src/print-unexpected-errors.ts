import { AppError } from '@wellness/server/src/app-error.ts';
import type { FastifyInstance } from 'fastify';

/** The server log omits error messages, which a developer needs in order to find a bug. */
export function printUnexpectedErrors(app: FastifyInstance): void {
  app.addHook('onError', (_request, _reply, error, done) => {
    if (error.statusCode === undefined && !(error instanceof AppError)) console.error(error.stack);
    done();
  });
}
