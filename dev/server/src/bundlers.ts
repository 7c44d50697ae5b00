import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { REGIONS, type Region } from '@wellness/domain';
import { LOOPBACK_ADDRESS } from './network.ts';

const POLLING_INTERVAL_MS = 500;

interface BundlerOptions {
  workspaceName: 'mobile' | 'preview';
  port: number;
  lanAddress: string | undefined;
  apiUrlByRegion: Record<Region, string>;
}

export interface Bundler {
  url: string;
  /** Resolves when the bundler and every process that it started have ended. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/** Starts Metro for one workspace and prints its output with a prefix. */
export function startBundler({ workspaceName, port, lanAddress, apiUrlByRegion }: BundlerOptions): Bundler {
  const env = { ...process.env };
  for (const region of REGIONS) env[`EXPO_PUBLIC_API_URL_${region.toUpperCase()}`] = apiUrlByRegion[region];
  const expoArguments = ['--port', String(port), lanAddress === undefined ? '--localhost' : '--lan'];
  // detached creates a process group, so that one signal reaches npm, its shell, Metro and Metro's workers.
  const child = spawn('npm', ['run', '--silent', 'start', '-w', `@wellness/${workspaceName}`, '--', ...expoArguments], {
    env,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      if (line.trim() !== '') console.log(`[${workspaceName}] ${line}`);
    });
  }

  const exited = once(child, 'close');
  return {
    url: `http://${lanAddress ?? LOOPBACK_ADDRESS}:${port}`,
    exited,
    async stop() {
      const isRunning = child.exitCode === null && child.signalCode === null;
      if (isRunning && child.pid !== undefined) process.kill(-child.pid, 'SIGTERM');
      await exited;
    },
  };
}

export async function waitUntilListening({ url }: Bundler): Promise<void> {
  const isListening = () =>
    fetch(`${url}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isListening())) await sleep(POLLING_INTERVAL_MS);
}

/** Metro bundles on the first request. Resolves to false when that bundle fails, which Metro's output explains. */
export async function buildPreviewBundle(preview: Bundler): Promise<boolean> {
  await waitUntilListening(preview);
  try {
    const page = await fetch(preview.url, { headers: { accept: 'text/html' } });
    const scriptPath = /<script[^>]* src="([^"]+\.bundle[^"]*)"/.exec(await page.text())?.[1];
    if (scriptPath === undefined) return false;
    const bundle = await fetch(new URL(scriptPath, preview.url));
    await bundle.arrayBuffer();
    return bundle.ok;
  } catch {
    return false;
  }
}
