import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server-context.ts';
import { registerDeviceRoutes } from './device-routes.ts';
import { registerPinRoutes } from './pin-routes.ts';

export function registerAppLockFeature(app: FastifyInstance, context: ServerContext): void {
  registerPinRoutes(app, context);
  registerDeviceRoutes(app, context);
}
