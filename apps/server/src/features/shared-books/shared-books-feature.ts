import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context.ts';

export function registerSharedBooksFeature(_app: FastifyInstance, _context: ServerContext): void {}
