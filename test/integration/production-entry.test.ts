import { afterAll, describe, expect, it } from 'vitest';
import { startServerProcess } from '../../apps/server/test/support/server-process.ts';
import { startDeployment } from './support/deployment.ts';

const deployment = await startDeployment();
const { environment } = deployment;
afterAll(deployment.stop);

describe('production entry', () => {
  it('serves a sign-up with a code sent over SMTP', async () => {
    const { account } = await deployment.signUpUser('meera@example.test');
    expect(account).toMatchObject({ email: 'meera@example.test', state: 'active' });
  });

  it('serves request metrics on the metrics port', async () => {
    await deployment.sendRequest('GET /health/live');
    expect(await deployment.scrapeMetrics()).toContain('_count{route="GET /health/live",status="200"} 1');
  });

  it('serves no metrics on the public port', async () => {
    await expect(deployment.sendRequest('GET /metrics')).rejects.toMatchObject({ status: 404 });
  });

  it('exits with code 0 on SIGTERM', async () => {
    const replica = await startServerProcess(environment);
    expect(await replica.stop('SIGTERM')).toBe(0);
  });

  it('stops with one line that names a missing variable', async () => {
    await expect(startServerProcess({ ...environment, TOKEN_KEY: '' })).rejects.toThrow(
      /code=1: Invalid configuration: TOKEN_KEY is required$/,
    );
  });
});
