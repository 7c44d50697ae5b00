/** Passed to work that takes long enough to show progress and to be stopped. */
export interface TaskControl {
  signal: AbortSignal;
  /** fraction is from 0 to 1. */
  reportProgress: (fraction: number) => void;
}

/** React Native's AbortSignal has no throwIfAborted. */
export function throwIfAborted({ signal }: TaskControl): void {
  if (signal.aborted) throw new Error('The task was aborted');
}
