import { SECOND_MS } from '@wellness/domain';
import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { ServerContext } from '../server-context.ts';
import { collectDatabaseMetrics } from './database-metrics.ts';

type Dependencies = Pick<ServerContext, 'database' | 'clock' | 'logger'>;

function recordRequestDurations(app: FastifyInstance, registry: Registry): void {
  const histogram = new Histogram({
    name: 'wellness_http_request_duration_seconds',
    help: 'Duration of API requests',
    labelNames: ['route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions: { url } }, { statusCode, elapsedTime }, done) => {
    // url is the route's pattern. The requested path can hold ids and link tokens.
    const route = url === undefined ? 'unmatched' : `${method} ${url}`;
    histogram.observe({ route, status: statusCode }, elapsedTime / SECOND_MS);
    done();
  });
}

/** Builds a separate server for GET /metrics, so that the public port never serves it. app must not be ready yet. */
export function buildMetricsServer(app: FastifyInstance, { database, clock, logger }: Dependencies): FastifyInstance {
  const processRegistry = new Registry();
  collectDefaultMetrics({ register: processRegistry });
  recordRequestDurations(app, processRegistry);
  const databaseUpGauge = new Gauge({
    name: 'wellness_database_up',
    help: '1 when this scrape could query the database, otherwise 0',
    registers: [processRegistry],
  });

  return fastify().get('/metrics', async (_request, reply) => {
    const registries = [processRegistry];
    try {
      registries.push(await collectDatabaseMetrics(database, clock.getCurrentTime()));
      databaseUpGauge.set(1);
    } catch (error) {
      logger.error({ err: error }, 'database metrics unavailable');
      databaseUpGauge.set(0);
    }
    return reply.type(processRegistry.contentType).send(await Registry.merge(registries).metrics());
  });
}
