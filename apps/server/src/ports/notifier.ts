import type { Database, Executor } from '../database/database.ts';

/** Holds ids only. The phone loads the note, entry or request that subjectId names. */
type NewNotification = Pick<Database['notifications'], 'userId' | 'kind' | 'subjectId'>;

export interface Notifier {
  /** The notification exists only if transaction commits. transaction may belong to any user. */
  notifyUser(transaction: Executor, notification: NewNotification): Promise<void>;
}
