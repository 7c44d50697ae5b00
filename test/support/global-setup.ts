import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { startDevServer } from '../../dev/server/src/start-dev-server.ts';
import { setTestUrls } from './test-urls.ts';

async function servePreviewExport(): Promise<string> {
  execFileSync('npm', ['run', 'build', '--workspace', '@wellness/preview'], { stdio: ['ignore', 'ignore', 'inherit'] });
  const server = createServer(sirv('dev/preview/dist', { single: true, dotfiles: true })).listen(0, '127.0.0.1');
  await once(server.unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** PREVIEW_URL names a running preview and skips the export. */
export default async function setup(): Promise<() => Promise<void>> {
  const previewUrl = process.env.PREVIEW_URL ?? (await servePreviewExport());
  const devServer = await startDevServer({ databaseNamePrefix: `wellness_e2e_${randomBytes(4).toString('hex')}` });
  setTestUrls({ previewUrl, inboxUrl: devServer.inboxUrl, apiUrlByRegion: devServer.apiUrlByRegion });
  return () => devServer.stop({ shouldDropDatabases: true });
}
