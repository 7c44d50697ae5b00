import { InvalidArgumentError, type Command } from 'commander';
import { listReports } from '../features/chat/report-repository.ts';
import type { AdminContext } from './admin-context.ts';

const DEFAULT_REPORT_COUNT = 100;

function parseLimit(text: string): number {
  if (!/^[1-9]\d{0,5}$/.test(text)) throw new InvalidArgumentError('It must be an integer from 1 to 999999.');
  return Number(text);
}

export function registerReportsCommands(program: Command, { database, contentCipher, writeLine }: AdminContext): void {
  program
    .command('reports')
    .description('List the companion replies that users reported, newest first, as JSON lines')
    .option('--limit <count>', 'the number of reports to list', parseLimit, DEFAULT_REPORT_COUNT)
    .action(async ({ limit }: { limit: number }) => {
      const reports = await listReports(database, contentCipher, limit);
      if (reports.length === 0) writeLine('No reply has been reported.');
      // JSON escapes line breaks and terminal escape sequences in generated text.
      for (const report of reports) writeLine(JSON.stringify(report));
    });
}
