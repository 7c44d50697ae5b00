import type { FastifyInstance } from 'fastify';
import type { InboxContext } from './inbox-context.ts';

export function registerDeletionTestRoutes(_app: FastifyInstance, _inboxContext: InboxContext): void {}
