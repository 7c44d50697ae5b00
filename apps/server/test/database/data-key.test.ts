import { expect, it } from 'vitest';
import { DataKey } from '../../src/database/data-key.ts';

it('repeats no nonce across refills of the random bytes', () => {
  const dataKey = new DataKey(Buffer.alloc(32));
  const nonces = Array.from({ length: 1000 }, () => dataKey.encryptText('row', 'text').toString('hex', 0, 12));
  expect(new Set(nonces).size).toBe(1000);
});
