import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context.ts';

export function registerSyncFeature(_app: FastifyInstance, _context: ServerContext): void {}
