import path from 'node:path';
import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';

const eta = new Eta({ views: path.join(import.meta.dirname, 'templates') });

export function sendInboxPage(reply: FastifyReply, pageName: 'messages' | 'accounts', data: object): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(eta.render(pageName, { pageName, ...data }));
}
