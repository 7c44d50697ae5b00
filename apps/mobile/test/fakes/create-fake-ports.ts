import { createFakeAppLockPorts } from './app-lock-fakes';
import { createFakeAttachmentsPorts } from './attachments-fakes';
import { createFakeCorePorts } from './core-fakes';
import { createFakeCrisisPorts } from './crisis-fakes';
import { createFakeDataExportPorts } from './data-export-fakes';
import { createFakeDataImportPorts } from './data-import-fakes';
import { createFakeExercisesPorts } from './exercises-fakes';
import { createFakeHealthPorts } from './health-fakes';
import { createFakeJournalPorts } from './journal-fakes';
import { createFakeJournalEditorPorts } from './journal-editor-fakes';
import { createFakePremiumPorts } from './premium-fakes';
import { createFakeRemindersPorts } from './reminders-fakes';
import { createFakeSupportersPorts } from './supporters-fakes';

export function createFakePorts() {
  return {
    ...createFakeAppLockPorts(),
    ...createFakeAttachmentsPorts(),
    ...createFakeCorePorts(),
    ...createFakeCrisisPorts(),
    ...createFakeDataExportPorts(),
    ...createFakeDataImportPorts(),
    ...createFakeExercisesPorts(),
    ...createFakeHealthPorts(),
    ...createFakeJournalPorts(),
    ...createFakeJournalEditorPorts(),
    ...createFakePremiumPorts(),
    ...createFakeRemindersPorts(),
    ...createFakeSupportersPorts(),
  };
}
