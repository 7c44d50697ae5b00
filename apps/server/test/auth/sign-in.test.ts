import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wellness/domain';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { AppError } from '../../src/app-error.ts';
import { verifyEmailCode } from '../../src/features/auth/email-codes.ts';
import { createAuthFlow, generateEmail } from '../support/auth-flow.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
const { requestCode, submitCode, signInByEmail } = createAuthFlow(server);
afterAll(server.close);

/** Resolves to the sorted statuses and error codes. */
async function submitConcurrently(email: string, code: string, requestCount: number) {
  const submit = () =>
    submitCode(email, code).then(
      ({ status }) => status,
      (error) => error.code,
    );
  return (await Promise.all(Array.from({ length: requestCount }, submit))).sort();
}

describe('requesting a code', () => {
  it('sends the same mail whether or not the address has an account', async () => {
    const { account } = await server.createUser();
    const readMail = async (email: string) => {
      const code = await requestCode(email);
      return server.inbox.listMessages(email)[0].text.replace(code, '');
    };
    expect(await readMail(account.email)).toBe(await readMail(generateEmail()));
  });

  it.each(['', 'meera', 'meera@example', 'a@example.test, b@example.test', 'a@example.test\r\nBcc: b@example.test'])(
    'refuses the address %j',
    async (email) => {
      await expect(requestCode(email)).rejects.toMatchObject({ code: 'email_invalid' });
    },
  );

  it('refuses the 11th request for one address in an hour', async () => {
    const email = generateEmail();
    await Promise.all(Array.from({ length: 10 }, () => requestCode(email)));
    await expect(requestCode(email.toUpperCase())).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('does not count requests whose mail was not sent', async () => {
    const email = generateEmail();
    const sendMail = vi
      .spyOn(server.context.mailer, 'sendMail')
      .mockRejectedValue(new AppError('mail_unavailable', ''));
    await Promise.allSettled(Array.from({ length: 10 }, () => requestCode(email)));
    sendMail.mockRestore();
    expect(await requestCode(email)).toHaveLength(6);
  });
});

describe('signing in', () => {
  it.each(['active', 'pending_consent', 'deleted'] as const)('succeeds in state %s', async (state) => {
    const { account } = await server.createUser({ state });
    expect(await signInByEmail(account.email)).toMatchObject({ status: 'signed_in', account });
  });

  it('accepts an address with spaces and in any letter case', async () => {
    await server.createUser({ email: 'meera@example.test' });
    const code = await requestCode(' Meera@Example.test ');
    expect(await submitCode('MEERA @example.TEST', code)).toMatchObject({ status: 'signed_in' });
  });

  it('accepts a code in Devanagari digits with a dash and spaces', async () => {
    const email = generateEmail();
    const digits = (await requestCode(email)).replace(/\d/g, (digit) => '०१२३४५६७८९'[digit]);
    expect(await submitCode(email, ` ${digits.slice(0, 3)} - ${digits.slice(3)}`)).toMatchObject({
      status: 'no_account',
    });
  });

  it('lets exactly one of five concurrent requests use a code', async () => {
    const { email } = (await server.createUser()).account;
    const outcomes = await submitConcurrently(email, await requestCode(email), 5);
    expect(outcomes).toEqual(['code_used', 'code_used', 'code_used', 'code_used', 'signed_in']);
  });

  it('refuses a code after 10 minutes', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    server.clock.advanceTime(10 * MINUTE_MS);
    await expect(submitCode(email, code)).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('refuses a code once a newer one is sent', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await requestCode(email);
    await expect(submitCode(email, code)).rejects.toMatchObject({ code: 'code_wrong' });
  });

  it('refuses the code of another address', async () => {
    const code = await requestCode(generateEmail());
    await expect(submitCode(generateEmail(), code)).rejects.toMatchObject({ code: 'code_wrong' });
  });

  it('refuses a sign-in code for another purpose', async () => {
    const email = generateEmail();
    const request = { email, purpose: 'other', ipAddress: '127.0.0.1' };
    const verification = verifyEmailCode(server.context, request, await requestCode(email));
    await expect(verification).rejects.toMatchObject({ code: 'code_wrong' });
  });

  it.each([
    [4, 'no_account'],
    [5, 'code_attempts_exceeded'],
  ])('after %i wrong attempts, answers the right code with %s', async (attemptCount, expectedOutcome) => {
    const email = generateEmail();
    const code = await requestCode(email);
    await submitConcurrently(email, 'wrong', attemptCount);
    expect(await submitConcurrently(email, code, 1)).toEqual([expectedOutcome]);
  });

  it('answers guesses the same whether or not the address has used a code', async () => {
    const email = generateEmail();
    await signInByEmail(email);
    expect(await submitConcurrently(email, 'wrong', 1)).toEqual(await submitConcurrently(generateEmail(), 'wrong', 1));
  });

  it('refuses an address after 20 failures across several codes', async () => {
    const email = generateEmail();
    for (let codeCount = 0; codeCount < 4; codeCount++) {
      await requestCode(email);
      await submitConcurrently(email, 'wrong', 5);
    }
    await expect(signInByEmail(email)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('deletes codes a day after they expire', async () => {
    await requestCode(generateEmail());
    server.clock.advanceTime(DAY_MS + HOUR_MS);
    await server.runCronJob('delete-expired-credentials');
    expect(await server.database.selectFrom('emailCodes').selectAll().execute()).toEqual([]);
  });
});
