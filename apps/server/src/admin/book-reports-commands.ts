import { InvalidArgumentError, type Command } from 'commander';
import { listBookReports, resolveBookReport } from '../features/shared-books/report-service.ts';
import { uuidSchema } from '../http/schemas.ts';
import type { AdminContext } from './admin-context.ts';

function parseReportId(text: string): string {
  const reportId = text.trim().toLowerCase();
  if (uuidSchema.validate(reportId).error) throw new InvalidArgumentError('It must be a UUID.');
  return reportId;
}

export function registerBookReportsCommands(program: Command, context: AdminContext): void {
  const command = program.command('book-reports').description('Review what members of shared books reported');

  command
    .command('list', { isDefault: true })
    .description('List the open reports, oldest first, as JSON lines')
    .action(async () => {
      const reports = await listBookReports(context);
      if (reports.length === 0) context.writeLine('No report is open.');
      // JSON escapes line breaks and terminal escape sequences in users' text.
      for (const report of reports) context.writeLine(JSON.stringify(report));
    });

  command
    .command('resolve')
    .description('Close a report and delete its copy of the entry')
    .argument('<report-id>', 'an id from the list', parseReportId)
    .option('--delete-entry', 'also delete the reported entry from its book', false)
    .action(async (reportId: string, { deleteEntry }: { deleteEntry: boolean }) => {
      const wasOpen = await resolveBookReport(context, reportId, { shouldDeleteEntry: deleteEntry });
      if (!wasOpen) command.error(`No open report has id=${reportId}`);
      context.writeLine(`Resolved report ${reportId}.`);
    });
}
