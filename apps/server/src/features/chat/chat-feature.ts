import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context.ts';

export function registerChatFeature(_app: FastifyInstance, _context: ServerContext): void {}
