import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { PRODUCTION_ENVIRONMENT } from './production-environment.ts';

const ENTRY_PATH = path.join(import.meta.dirname, '../../src/main.ts');

/** Runs the production entry on a free port. Rejects with its output when it exits before listening. */
export async function startServerProcess(environment: Record<string, string>) {
  const child = spawn(process.execPath, [ENTRY_PATH], {
    env: { ...PRODUCTION_ENVIRONMENT, PORT: '0', METRICS_PORT: '0', ...environment },
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const outputLines: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        outputLines.push(line);
        const listeningUrl = /listening at (http:[^"]+)/.exec(line)?.[1];
        if (listeningUrl) resolve(listeningUrl);
      });
    }
    void exitCode.then((code) => reject(new Error(`Server exited with code=${code}: ${outputLines.join('\n')}`)));
  });

  /** Resolves to the exit code. */
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }

  return { url, outputLines, stop };
}
