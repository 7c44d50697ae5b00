import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';

const THREAD_CALLS_URL = new URL('../../apps/server/src/adapters/threads/thread-calls.ts', import.meta.url);

it('ends the process when a worker thread throws an uncaught exception', () => {
  // The interval keeps the process alive, as the server's socket does.
  const script = `
    import { startThread } from '${THREAD_CALLS_URL.href}';
    setInterval(() => {}, 1000);
    startThread(new URL('data:text/javascript,throw new Error("worker failure")'));
  `;

  const { status, stderr } = spawnSync(process.execPath, ['--eval', script], { encoding: 'utf8', timeout: 20_000 });

  expect(status).toBe(1);
  expect(stderr).toContain('Error: worker failure');
});
