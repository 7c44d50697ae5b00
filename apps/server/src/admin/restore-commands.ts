import { randomUUID } from 'node:crypto';
import type { Command } from 'commander';
import { verifyMasterKeys } from '../database/master-keys.ts';
import type { AdminContext } from './admin-context.ts';

export function registerRestoreCommands(program: Command, context: AdminContext): void {
  program
    .command('finish-restore')
    .description(
      'Run after restoring a backup and before starting a replica: phones upload again, no old alert is sent',
    )
    .action(async () => {
      await verifyMasterKeys(context);
      const syncEpoch = randomUUID();
      const { numUpdatedRows } = await context.database.transaction().execute(async (transaction) => {
        await transaction
          .updateTable('syncEpoch')
          .set({ id: syncEpoch, restoredAt: context.clock.getCurrentTime() })
          .execute();
        // Each of these may have been sent or cancelled after the backup, so only its user can still send it.
        return transaction
          .updateTable('contactAlerts')
          .set({ status: 'awaiting_confirmation' })
          .where('status', '=', 'scheduled')
          .executeTakeFirstOrThrow();
      });
      context.writeLine(`syncEpoch=${syncEpoch} unscheduledAlertCount=${numUpdatedRows}`);
    });
}
