import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createAdminProgram } from '../../src/admin/admin-program.ts';
import { connectDatabase } from '../../src/database/connection.ts';
import { createContentCipher } from '../../src/database/content-cipher.ts';
import { verifyMasterKeys } from '../../src/database/master-keys.ts';
import { createLogger } from '../../src/logger.ts';
import { createTestDatabase } from '../support/test-database.ts';

const OLD_KEY = [1, Buffer.alloc(32, 1)];
const NEW_KEY = [2, Buffer.alloc(32, 2)];
const OWNER_ID = randomUUID();

const { databaseUrl, drop } = await createTestDatabase();
const database = connectDatabase(databaseUrl, 4, createLogger('silent'));
let encryptedText;

function createCipher(...masterKeys) {
  return createContentCipher({ masterKeyByVersion: new Map(masterKeys), hashKey: Buffer.alloc(32) });
}

async function runCommand(name: string, contentCipher = createCipher(NEW_KEY, OLD_KEY)) {
  const lines = [];
  const program = createAdminProgram({ database, contentCipher, writeLine: (line) => lines.push(line) });
  await program.parseAsync(['master-key', name], { from: 'user' });
  return lines;
}

beforeEach(async () => {
  await database.deleteFrom('dataKeys').execute();
  encryptedText = (await createCipher(OLD_KEY).createDataKey(database, OWNER_ID)).encryptText('row', 'Dear diary');
});

afterAll(() => database.destroy().then(drop));

describe('master-key rotate', () => {
  it('leaves content readable without the old key', async () => {
    await runCommand('rotate');
    const dataKey = await createCipher(NEW_KEY).loadDataKey(database, OWNER_ID);
    expect(dataKey.decryptText('row', encryptedText)).toBe('Dear diary');
  });

  it('covers more data keys than one batch', async () => {
    const contentCipher = createCipher(OLD_KEY);
    await Promise.all(Array.from({ length: 500 }, () => contentCipher.createDataKey(database, randomUUID())));
    await runCommand('rotate');
    expect(await runCommand('status')).toEqual(['version=2 dataKeyCount=501']);
  });

  it('changes nothing on a second run', async () => {
    await runCommand('rotate');
    expect(await runCommand('rotate')).toEqual(['version=2 rewrappedCount=0']);
  });

  it('refuses to run without a version that is in use', async () => {
    await expect(runCommand('rotate', createCipher(NEW_KEY))).rejects.toThrow(/MASTER_KEYS lacks .* version=1/);
  });
});

describe('MASTER_KEYS', () => {
  it('wraps no data key with a version that is not listed first', async () => {
    await createCipher(OLD_KEY, NEW_KEY).createDataKey(database, randomUUID());
    expect(await runCommand('status')).toEqual(['version=1 dataKeyCount=2']);
  });

  it('is refused when a version in use has other bytes', async () => {
    const contentCipher = createCipher([1, Buffer.alloc(32, 9)]);
    await expect(verifyMasterKeys({ database, contentCipher })).rejects.toThrow('version=1');
  });
});
