import { REGIONS, SECOND_MS } from '@wellness/domain';
import { buildPreviewBundle, waitUntilListening, type Bundler } from './bundlers.ts';
import { DEMO_ACCOUNTS } from './seed/demo-accounts.ts';
import type { DevServer } from './start-dev-server.ts';

const PROGRESS_INTERVAL_MS = 10 * SECOND_MS;

function printRow(label: string, value: string): void {
  console.log(`  ${label.padEnd(24)}${value}`);
}

function describeAiModel({ AI_MODEL_URL, AI_MODEL_NAME }: NodeJS.ProcessEnv): string {
  if (!AI_MODEL_URL) return 'canned replies; set AI_MODEL_URL for a real model';
  return `${AI_MODEL_NAME || 'the model'} at ${new URL(AI_MODEL_URL).origin}`;
}

export function printServerAddresses({ apiUrlByRegion, inboxUrl }: DevServer, environment: NodeJS.ProcessEnv): void {
  for (const region of REGIONS) printRow(`API (${region})`, apiUrlByRegion[region]);
  printRow('Inbox (mail and SMS)', inboxUrl);
  printRow('AI model', describeAiModel(environment));
}

function printSignInInstructions(previewUrl: string, inboxUrl: string): void {
  console.log(`\nOpen ${previewUrl} and create an account, or sign in with the country India and one of:`);
  for (const { email, description } of Object.values(DEMO_ACCOUNTS)) printRow(email, description);
  console.log(`The code arrives in the inbox at ${inboxUrl}. Press Ctrl-C to stop.\n`);
}

/** Prints each bundler's address once it is ready, and progress until then. */
export async function printBundlerAddresses(mobile: Bundler, preview: Bundler, inboxUrl: string): Promise<void> {
  console.log('Bundling the preview. The first run takes a few minutes.');
  const startTime = Date.now();
  const progressTimer = setInterval(() => {
    console.log(`Still bundling the preview (${Math.round((Date.now() - startTime) / SECOND_MS)} s)`);
  }, PROGRESS_INTERVAL_MS);

  const [isPreviewBuilt] = await Promise.all([
    buildPreviewBundle(preview),
    waitUntilListening(mobile).then(() => printRow('Metro (phone build)', mobile.url)),
  ]);
  clearInterval(progressTimer);

  if (!isPreviewBuilt) console.error('The preview did not bundle. Fix any error above, then load its address.');
  printRow('App preview', preview.url);
  printSignInInstructions(preview.url, inboxUrl);
}
