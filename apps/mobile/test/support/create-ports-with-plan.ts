import { createFakePorts } from '../fakes/create-fake-ports';

const PREMIUM_GRANT = {
  name: 'premium',
  source: 'trial',
  expiresAt: '2099-01-01T00:00:00.000Z',
  schoolName: null,
  subscription: null,
};

export function createPortsWithPlan(hasPremium: boolean) {
  const ports = createFakePorts();
  ports.api.setHandler('GET /v1/entitlements', () => ({ stores: [], grants: hasPremium ? [PREMIUM_GRANT] : [] }));
  return ports;
}
