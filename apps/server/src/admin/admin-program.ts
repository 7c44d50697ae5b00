import { Command } from 'commander';
import { registerAccessCodesCommands } from './access-codes-commands.ts';
import type { AdminContext } from './admin-context.ts';
import { registerBookReportsCommands } from './book-reports-commands.ts';
import { registerMasterKeyCommands } from './master-key-commands.ts';
import { registerReportsCommands } from './reports-commands.ts';
import { registerRestoreCommands } from './restore-commands.ts';

/** On a usage error or after help, parseAsync rejects with a CommanderError and the process does not exit. */
export function createAdminProgram(context: AdminContext): Command {
  const program = new Command('npm run admin --')
    .description(`Operator commands for region ${context.region}`)
    .exitOverride();
  registerAccessCodesCommands(program, context);
  registerReportsCommands(program, context);
  registerBookReportsCommands(program, context);
  registerMasterKeyCommands(program, context);
  registerRestoreCommands(program, context);
  return program;
}
