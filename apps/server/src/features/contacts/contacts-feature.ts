import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context.ts';
import { deliverAlert } from './alert-delivery.ts';
import { ALERT_QUEUE } from './alert-queue.ts';
import { registerAlertRoutes } from './alert-routes.ts';
import { registerContactRoutes } from './contact-routes.ts';

export function registerContactsFeature(app: FastifyInstance, context: ServerContext): void {
  registerContactRoutes(app, context);
  registerAlertRoutes(app, context);
  context.jobs.registerWorker(ALERT_QUEUE, (job, { isLastAttempt }) => deliverAlert(context, job, isLastAttempt));
}
