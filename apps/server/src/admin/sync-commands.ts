import { randomUUID } from 'node:crypto';
import type { Command } from 'commander';
import type { AdminContext } from './admin-context.ts';

export function registerSyncCommands(program: Command, { database, writeLine }: AdminContext): void {
  program
    .command('rotate-sync-epoch')
    .description('After restoring a backup, make every phone push its records again and pull from the start')
    .action(async () => {
      const id = randomUUID();
      await database.updateTable('syncEpoch').set({ id }).execute();
      writeLine(`syncEpoch=${id}`);
    });
}
