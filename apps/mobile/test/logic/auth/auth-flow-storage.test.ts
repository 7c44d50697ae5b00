import { MINUTE_MS } from '@wellness/domain';
import { describe, expect, it } from 'vitest';
import { loadAuthFlow, saveAuthFlow } from '../../../src/features/auth/auth-flow-storage';
import { createFakeCorePorts } from '../../fakes/core-fakes';

async function createPortsWithFlow(ageMinutes) {
  const ports = createFakeCorePorts();
  await saveAuthFlow(ports, {
    sentCode: { email: 'meera@example.test', sentAtMs: ports.clock.getCurrentTime().getTime() },
  });
  ports.clock.advanceTime(ageMinutes * MINUTE_MS);
  return ports;
}

describe('loadAuthFlow', () => {
  it('returns a flow whose code is still valid', async () => {
    expect(await loadAuthFlow(await createPortsWithFlow(9))).toMatchObject({
      sentCode: { email: 'meera@example.test' },
    });
  });

  it('returns null once the code has expired', async () => {
    expect(await loadAuthFlow(await createPortsWithFlow(10))).toBeNull();
  });

  it('deletes an expired flow from the phone', async () => {
    const ports = await createPortsWithFlow(10);
    await loadAuthFlow(ports);
    expect(await ports.secretStore.getSecret('authFlow')).toBeNull();
  });
});
