import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import rootPackage from '../../../../package.json' with { type: 'json' };
import { PRODUCTION_ENVIRONMENT } from './production-environment.ts';

const ENTRY_PATH = path.join(import.meta.dirname, '../../src/main.ts');
/** The Node options of `npm start`. */
const NODE_OPTIONS = rootPackage.scripts.start.split(' ').filter((word) => word.startsWith('--'));

/** Runs the production entry, or entryPath, on free ports. Rejects with its output when it exits before listening. */
export async function startServerProcess(environment: Record<string, string>, entryPath = ENTRY_PATH) {
  const child = spawn(process.execPath, [...NODE_OPTIONS, entryPath], {
    env: { ...PRODUCTION_ENVIRONMENT, PORT: '0', METRICS_PORT: '0', ...environment },
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  let startupOutput = '';

  const url = await new Promise<string>((resolve, reject) => {
    function readOutput(chunk: Buffer) {
      startupOutput += chunk.toString();
      const listeningUrl = /listening at (http:[^"]+)"/.exec(startupOutput)?.[1];
      if (listeningUrl === undefined) return;
      // The stream keeps flowing, so request logs are discarded.
      child.stdout.off('data', readOutput).resume();
      resolve(listeningUrl);
    }
    child.stdout.on('data', readOutput);
    child.stderr.on('data', readOutput);
    void exitCode.then((code) => reject(new Error(`Server exited with code=${code}: ${startupOutput.trim()}`)));
  });

  /** Resolves to the exit code. */
  function stopProcess(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }

  return { url, metricsUrl: /"metricsUrl":"([^"]+)/.exec(startupOutput)?.[1] ?? '', stop: stopProcess };
}
