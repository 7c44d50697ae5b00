import type { Account, DeviceSession } from '@wellness/domain';

export function createSession(overrides: Partial<Account> = {}): DeviceSession {
  return {
    tokens: { accessToken: 'access-1', refreshToken: 'refresh-1' },
    account: {
      id: '7d1f6f0e-3c57-4a53-9d0b-2f6a1c9e8b41',
      email: 'meera@example.test',
      displayName: 'Meera',
      role: 'youth',
      state: 'active',
      birthYear: 2010,
      birthMonth: 3,
      country: 'IN',
      countryCode: 'IN',
      subdivisionCode: null,
      region: 'in',
      timeZone: 'Asia/Kolkata',
      language: 'en',
      createdAt: '2026-10-01T00:00:00.000Z',
      deletedAt: null,
      pinId: null,
      pinResetAt: null,
      ...overrides,
    },
  };
}
