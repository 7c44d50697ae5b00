import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { AppError } from '../app-error.ts';
import type { ServerContext } from '../server-context.ts';
import { registerRawRoute } from './routes.ts';

export function registerHealthRoutes(app: FastifyInstance, { database }: ServerContext): void {
  registerRawRoute(app, 'GET /health/live', { access: 'public', handler: () => ({ status: 'ok' }) });

  registerRawRoute(app, 'GET /health/ready', {
    access: 'public',
    async handler() {
      try {
        await sql`select 1`.execute(database);
      } catch (error) {
        throw new AppError('service_unavailable', 'The database is unreachable', { cause: error });
      }
      return { status: 'ok' };
    },
  });
}
