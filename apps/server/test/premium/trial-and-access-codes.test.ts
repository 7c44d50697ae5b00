import { DAY_MS } from '@wellness/domain';
import { afterAll, describe, expect, it } from 'vitest';
import { createTestServer } from '../support/test-server.ts';
import { createPremiumFixtures } from './premium-fixtures.ts';

const server = await createTestServer();
const { getTimeInDays, hasEntitlement } = createPremiumFixtures(server);
afterAll(server.close);

const startTrial = (user) => user.request('POST /v1/trial');
const redeemCode = (user, code) => user.request('POST /v1/access-codes/redeem', { body: { code } });

function createCode({ school = 'Oak School', seats = '10', expires = '2030-03-31', timeZone = 'Asia/Kolkata' } = {}) {
  const options = [`--school=${school}`, `--seats=${seats}`, `--expires=${expires}`, `--time-zone=${timeZone}`];
  return server.runAdminCommand('access-codes', 'create', ...options);
}

async function findListLine(code) {
  return (await server.runAdminCommand('access-codes', 'list')).split('\n').find((line) => line.startsWith(code));
}

describe('trial', () => {
  it.each([
    [7 * DAY_MS - 1, true],
    [7 * DAY_MS, false],
  ])('after %i ms, reports Premium as %s', async (elapsedMs, expected) => {
    const user = await server.createUser();
    await startTrial(user);
    server.clock.advanceTime(elapsedMs);
    expect(await hasEntitlement(user)).toBe(expected);
  });

  it('is not extended by a repeated request', async () => {
    const user = await server.createUser();
    const status = await startTrial(user);
    server.clock.advanceTime(1000);
    expect(await startTrial(user)).toEqual(status);
  });

  it('is granted once per account', async () => {
    const user = await server.createUser();
    await startTrial(user);
    server.clock.advanceTime(8 * DAY_MS);
    await expect(startTrial(await server.signIn(user.account))).rejects.toMatchObject({ code: 'trial_already_used' });
  });
});

describe('access code redemption', () => {
  it("grants Premium in the school's name until the code expires", async () => {
    const { grants } = await redeemCode(await server.createUser(), await createCode());
    expect(grants).toEqual([
      {
        name: 'premium',
        source: 'school',
        schoolName: 'Oak School',
        expiresAt: '2030-03-31T18:29:00.000Z',
        subscription: null,
      },
    ]);
  });

  it('ignores case, spaces and dashes', async () => {
    const typedCode = ` ${(await createCode()).toLowerCase().replaceAll('-', ' – ')} `;
    expect((await redeemCode(await server.createUser(), typedCode)).grants).toHaveLength(1);
  });

  it.each(['AAAA-AAAA-AAAA', '', 'A\0', 'कोड'])('refuses the unknown code %j', async (code) => {
    await expect(redeemCode(await server.createUser(), code)).rejects.toMatchObject({ code: 'access_code_unknown' });
  });

  it('refuses an expired code', async () => {
    const code = await createCode({ expires: getTimeInDays(1).toISOString().slice(0, 10) });
    server.clock.advanceTime(2 * DAY_MS);
    await expect(redeemCode(await server.createUser(), code)).rejects.toMatchObject({ code: 'access_code_expired' });
  });

  it('tells the holder of the last seat that the code is already used', async () => {
    const [user, code] = await Promise.all([server.createUser(), createCode({ seats: '1' })]);
    await redeemCode(user, code);
    await expect(redeemCode(user, code)).rejects.toMatchObject({ code: 'access_code_already_used' });
  });

  it('refuses a full code', async () => {
    const code = await createCode({ seats: '1' });
    await redeemCode(await server.createUser(), code);
    await expect(redeemCode(await server.createUser(), code)).rejects.toMatchObject({ code: 'access_code_full' });
  });

  it('grants exactly 10 of 50 concurrent redemptions of a 10-seat code', async () => {
    const code = await createCode({ seats: '10' });
    const users = await Promise.all(Array.from({ length: 50 }, () => server.createUser()));
    await Promise.allSettled(users.map((user) => redeemCode(user, code)));
    expect((await Promise.all(users.map((user) => hasEntitlement(user)))).filter(Boolean)).toHaveLength(10);
  });

  it('uses one seat for concurrent redemptions by one account', async () => {
    const [user, code] = await Promise.all([server.createUser(), createCode()]);
    await Promise.allSettled([redeemCode(user, code), redeemCode(user, code), redeemCode(user, code)]);
    expect(await findListLine(code)).toContain('\t1/10\t');
  });

  it('refuses even a valid code after 10 attempts in an hour', async () => {
    const user = await server.createUser();
    await Promise.allSettled(Array.from({ length: 10 }, () => redeemCode(user, 'WRONG')));
    await expect(redeemCode(user, await createCode())).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('access-codes command', () => {
  it('lists seat totals and nothing about the students', async () => {
    const code = await createCode();
    await redeemCode(await server.createUser(), code);
    expect(await findListLine(code)).toBe(`${code}\topen\t1/10\t2030-03-31T18:29:00.000Z\tOak School`);
  });

  it('ends the grants of a revoked code', async () => {
    const [user, code] = await Promise.all([server.createUser(), createCode()]);
    await redeemCode(user, code);
    await server.runAdminCommand('access-codes', 'revoke', code);
    expect(await hasEntitlement(user)).toBe(false);
  });

  it('makes a revoked code unusable', async () => {
    const code = await createCode();
    await server.runAdminCommand('access-codes', 'revoke', code);
    await expect(redeemCode(await server.createUser(), code)).rejects.toMatchObject({ code: 'access_code_expired' });
  });

  it('refuses to revoke an unknown code', async () => {
    await expect(server.runAdminCommand('access-codes', 'revoke', 'NONE')).rejects.toThrow('code=NONE does not exist');
  });

  it.each([
    [{ school: ' ' }, '--school'],
    [{ seats: '0' }, '--seats'],
    [{ expires: '2030-02-30' }, 'YYYY-MM-DD'],
    [{ expires: '2020-01-01' }, 'is in the past'],
    [{ timeZone: 'Nowhere' }, '--time-zone'],
  ])('refuses to create a code with %j', async (options, expectedMessage) => {
    await expect(createCode(options)).rejects.toThrow(expectedMessage);
  });
});
