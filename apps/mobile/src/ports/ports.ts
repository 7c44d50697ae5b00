import type { AppLockPorts } from './app-lock-ports';
import type { AttachmentsPorts } from './attachments-ports';
import type { CorePorts } from './core-ports';
import type { CrisisPorts } from './crisis-ports';
import type { DataExportPorts } from './data-export-ports';
import type { DataImportPorts } from './data-import-ports';
import type { ExercisesPorts } from './exercises-ports';
import type { HealthPorts } from './health-ports';
import type { JournalPorts } from './journal-ports';
import type { JournalEditorPorts } from './journal-editor-ports';
import type { PremiumPorts } from './premium-ports';
import type { RemindersPorts } from './reminders-ports';
import type { SupportersPorts } from './supporters-ports';

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export type Ports = AppLockPorts &
  AttachmentsPorts &
  CorePorts &
  CrisisPorts &
  DataExportPorts &
  DataImportPorts &
  ExercisesPorts &
  HealthPorts &
  JournalPorts &
  JournalEditorPorts &
  PremiumPorts &
  RemindersPorts &
  SupportersPorts;
