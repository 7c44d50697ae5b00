/** A queue that the sync engine sends before or after the records. */
export interface SyncStep {
  /** Sends what is queued. A rejection makes the engine retry with backoff. Calls never overlap. */
  run(): Promise<void>;
  countPending(): number;
}
