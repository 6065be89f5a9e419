export interface NetworkMonitor {
  isConnected(): boolean;
  /** Calls `listener` when `isConnected` changes. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
