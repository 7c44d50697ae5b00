import type { Ports } from '../ports/ports';
import { createNativeAppLockPorts } from './app-lock';
import { createNativeAttachmentsPorts } from './attachments';
import { createNativeCorePorts } from './core';
import { createNativeCrisisPorts } from './crisis';
import { createNativeDataExportPorts } from './data-export';
import { createNativeDataImportPorts } from './data-import';
import { createNativeExercisesPorts } from './exercises';
import { createNativeHealthPorts } from './health';
import { createNativeJournalPorts } from './journal';
import { createNativeJournalEditorPorts } from './journal-editor';
import { createNativePremiumPorts } from './premium';
import { createNativeRemindersPorts } from './reminders';
import { createNativeSupportersPorts } from './supporters';

export function createNativePorts(): Ports {
  return {
    ...createNativeAppLockPorts(),
    ...createNativeAttachmentsPorts(),
    ...createNativeCorePorts(),
    ...createNativeCrisisPorts(),
    ...createNativeDataExportPorts(),
    ...createNativeDataImportPorts(),
    ...createNativeExercisesPorts(),
    ...createNativeHealthPorts(),
    ...createNativeJournalPorts(),
    ...createNativeJournalEditorPorts(),
    ...createNativePremiumPorts(),
    ...createNativeRemindersPorts(),
    ...createNativeSupportersPorts(),
  };
}
