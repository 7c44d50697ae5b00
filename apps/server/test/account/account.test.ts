import type { AccountChanges } from '@wellness/domain';
import { afterAll, describe, expect, it } from 'vitest';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
afterAll(server.close);

async function changeNewAccount(body: AccountChanges) {
  return (await server.createUser()).request('PATCH /v1/account', { body });
}

describe('PATCH /v1/account', () => {
  it('changes only the given fields', async () => {
    const user = await server.createUser();
    await user.request('PATCH /v1/account', { body: { displayName: 'மீரா', language: 'ta' } });
    expect(await user.request('GET /v1/account')).toEqual({ ...user.account, displayName: 'மீரா', language: 'ta' });
  });

  it('changes no other account', async () => {
    const otherUser = await server.createUser();
    await changeNewAccount({ language: 'hi' });
    expect(await otherUser.request('GET /v1/account')).toEqual(otherUser.account);
  });

  it('stores a name as one trimmed line', async () => {
    expect(await changeNewAccount({ displayName: '  Meera\r\n Nair ' })).toMatchObject({ displayName: 'Meera Nair' });
  });

  it('counts a joined emoji as one character of a name', async () => {
    const displayName = '👩‍👩‍👧‍👦'.repeat(40);
    expect(await changeNewAccount({ displayName })).toMatchObject({ displayName });
  });

  it('accepts a legacy time zone name, which older Android phones report', async () => {
    expect(await changeNewAccount({ timeZone: 'Asia/Calcutta' })).toMatchObject({ timeZone: 'Asia/Calcutta' });
  });

  it.each([{}, { displayName: '  ' }, { displayName: 'a'.repeat(41) }, { timeZone: 'Mars/Base' }, { birthYear: 1990 }])(
    'refuses %j',
    async (body) => {
      await expect(changeNewAccount(body)).rejects.toMatchObject({ code: 'request_invalid' });
    },
  );
});
