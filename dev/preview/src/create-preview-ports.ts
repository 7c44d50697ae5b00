import type { Ports } from '@wellness/mobile/src/ports/ports';
import { createPreviewAppLockPorts } from './app-lock';
import { createPreviewAttachmentsPorts } from './attachments';
import { createPreviewCorePorts } from './core';
import { createPreviewCrisisPorts } from './crisis';
import { createPreviewDataExportPorts } from './data-export';
import { createPreviewDataImportPorts } from './data-import';
import { createPreviewExercisesPorts } from './exercises';
import { createPreviewHealthPorts } from './health';
import { createPreviewJournalPorts } from './journal';
import { createPreviewJournalEditorPorts } from './journal-editor';
import { createPreviewPremiumPorts } from './premium';
import { createPreviewRemindersPorts } from './reminders';
import { createPreviewSupportersPorts } from './supporters';

export function createPreviewPorts(): Ports {
  return {
    ...createPreviewAppLockPorts(),
    ...createPreviewAttachmentsPorts(),
    ...createPreviewCorePorts(),
    ...createPreviewCrisisPorts(),
    ...createPreviewDataExportPorts(),
    ...createPreviewDataImportPorts(),
    ...createPreviewExercisesPorts(),
    ...createPreviewHealthPorts(),
    ...createPreviewJournalPorts(),
    ...createPreviewJournalEditorPorts(),
    ...createPreviewPremiumPorts(),
    ...createPreviewRemindersPorts(),
    ...createPreviewSupportersPorts(),
  };
}
