import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context.ts';

export function registerLegalFeature(_app: FastifyInstance, _context: ServerContext): void {}
