export interface NetworkMonitor {
  /** Calls listener with the current state and with every change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
