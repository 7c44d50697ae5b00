import type { Command } from 'commander';
import { listMasterKeyUsage, rewrapDataKeys, verifyMasterKeys } from '../database/master-keys.ts';
import type { AdminContext } from './admin-context.ts';

export function registerMasterKeyCommands(program: Command, context: AdminContext): void {
  const { database, contentCipher, writeLine } = context;
  const command = program.command('master-key').description('Rotate the key that wraps the data keys');

  command
    .command('status')
    .description('Print how many data keys each version wraps')
    .action(async () => {
      for (const { masterKeyVersion, dataKeyCount } of await listMasterKeyUsage(database)) {
        writeLine(`version=${masterKeyVersion} dataKeyCount=${dataKeyCount}`);
      }
    });

  command
    .command('rotate')
    .description('Wrap every data key with the first key of MASTER_KEYS, which every replica must already have')
    .action(async () => {
      await verifyMasterKeys(context);
      const rewrappedCount = await rewrapDataKeys(context);
      writeLine(`version=${contentCipher.activeMasterKeyVersion} rewrappedCount=${rewrappedCount}`);
    });
}
