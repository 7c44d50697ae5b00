import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { parseDevOptions } from '../src/dev-options.ts';
import { checkPortsAreFree, checkPostgres } from '../src/preflight-checks.ts';

afterEach(() => vi.unstubAllEnvs());

describe('npm run dev', () => {
  it('says how to set up PostgreSQL when it is not running', async () => {
    vi.stubEnv('DATABASE_URL', `postgresql://localhost/postgres?host=${encodeURIComponent(import.meta.dirname)}`);
    await expect(checkPostgres()).rejects.toThrow(/^PostgreSQL is not reachable\..*createuser --createdb --createrole/);
  });

  it('names a port that is in use', async () => {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address();
    await expect(checkPortsAreFree([port]).finally(() => server.close())).rejects.toThrow(`Port ${port} is in use`);
  });

  it('stays on loopback without --lan', () => {
    expect(parseDevOptions([]).lanAddress).toBeUndefined();
  });

  it('shifts every port by --port-offset', () => {
    const { ports } = parseDevOptions(['--port-offset', '100']);
    expect(ports).toEqual({ inbox: 4100, in: 4101, eu: 4102, us: 4103, mobile: 8181, preview: 8182 });
  });

  it.each(['--wifi', '--port-offset=many'])('prints the usage for %s', (flag) => {
    expect(() => parseDevOptions([flag])).toThrow('Usage: npm run dev');
  });
});
