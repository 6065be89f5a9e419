import { createStore, type StoreApi } from 'zustand';

import type { PullProgress } from './pull-records';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface SyncStatus {
  isRunning: boolean;
  /** Why the last run failed. `null` after a successful run. */
  error: unknown;
  pullProgress: PullProgress | null;
}

export interface SyncScheduler {
  statusStore: StoreApi<SyncStatus>;
  /** Resolves, also on failure, once a run that began after this call has ended. */
  requestSync(): Promise<void>;
  /** Accepts requests until the returned function is called. */
  start(): () => void;
}

type SyncTask = (onProgress: (progress: PullProgress) => void) => Promise<void>;

/** Runs `runTask` one at a time, and retries a failed run with exponential backoff. */
export function createSyncScheduler(runTask: SyncTask): SyncScheduler {
  const statusStore = createStore<SyncStatus>(() => ({
    isRunning: false,
    error: null,
    pullProgress: null,
  }));
  let isStarted = false;
  let isRunQueued = false;
  let lastRun = Promise.resolve();
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(): void {
    if (isStarted) {
      retryTimer = setTimeout(requestSync, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  async function executeRun(): Promise<void> {
    isRunQueued = false;
    if (!isStarted) {
      return;
    }
    clearTimeout(retryTimer);
    statusStore.setState({ isRunning: true });
    try {
      await runTask((pullProgress) => statusStore.setState({ pullProgress }));
      retryDelayMs = MIN_RETRY_DELAY_MS;
      statusStore.setState({ isRunning: false, error: null, pullProgress: null });
    } catch (error) {
      statusStore.setState({ isRunning: false, error });
      scheduleRetry();
    }
  }

  function requestSync(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(executeRun);
    }
    return lastRun;
  }

  function start(): () => void {
    isStarted = true;
    return () => {
      isStarted = false;
      clearTimeout(retryTimer);
    };
  }

  return { statusStore, requestSync, start };
}
