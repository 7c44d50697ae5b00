import { MINUTE_MS } from '@wellness/domain';
import type { CorePorts } from '../../ports/core-ports';
import type { AuthFlow } from './auth-flow';

/** The lifetime of a sign-in code. */
const MAX_AGE_MS = 10 * MINUTE_MS;

type Dependencies = Pick<CorePorts, 'secretStore' | 'clock'>;

// The system can end the process while the user reads the code in a mail app. The stored copy only lets the next
// launch reopen the code screen, so none of these functions rejects: sign-in continues without it.

export async function saveAuthFlow({ secretStore }: Dependencies, flow: AuthFlow): Promise<void> {
  await secretStore.setSecret('authFlow', JSON.stringify(flow)).catch(() => undefined);
}

export async function deleteSavedAuthFlow({ secretStore }: Dependencies): Promise<void> {
  await secretStore.deleteSecret('authFlow').catch(() => undefined);
}

/** Deletes a flow whose code has expired, and resolves to null for it. */
export async function loadAuthFlow(ports: Dependencies): Promise<AuthFlow | null> {
  const json = await ports.secretStore.getSecret('authFlow').catch(() => null);
  if (json === null) return null;
  const flow = JSON.parse(json) as AuthFlow;
  if (flow.sentCode && ports.clock.getCurrentTime().getTime() - flow.sentCode.sentAtMs < MAX_AGE_MS) return flow;
  await deleteSavedAuthFlow(ports);
  return null;
}
