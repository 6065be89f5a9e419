import { createStore, type StoreApi } from 'zustand';

import type { SyncOptions } from './sync-context';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface SyncStatus {
  isRunning: boolean;
  /** Why the last run failed. `null` once a later run has pulled a page. */
  error: unknown;
  /** The progress, from 0 to 1, of a pull that has pages left. Otherwise `null`. */
  pullRatio: number | null;
}

export interface SyncScheduler {
  statusStore: StoreApi<SyncStatus>;
  /** Resolves, also on failure, once a run that began after this call has ended. */
  requestSync(): Promise<void>;
  /** Accepts requests until the returned function is called, which also aborts the current run. */
  start(): () => void;
}

type SyncTask = (options: SyncOptions) => Promise<void>;

/** Runs `runTask` one at a time, and retries a failed run with exponential backoff. */
export function createSyncScheduler(runTask: SyncTask): SyncScheduler {
  const statusStore = createStore<SyncStatus>(() => ({
    isRunning: false,
    error: null,
    pullRatio: null,
  }));
  /** `null` while the scheduler is stopped. */
  let abortController: AbortController | null = null;
  let isRunQueued = false;
  let lastRun = Promise.resolve();
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(): void {
    if (abortController) {
      retryTimer = setTimeout(requestSync, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  function reportProgress(pullRatio: number): void {
    statusStore.setState({ error: null, pullRatio: pullRatio < 1 ? pullRatio : null });
  }

  async function executeRun(): Promise<void> {
    isRunQueued = false;
    if (!abortController) {
      return;
    }
    clearTimeout(retryTimer);
    statusStore.setState({ isRunning: true });
    try {
      await runTask({ signal: abortController.signal, onProgress: reportProgress });
      retryDelayMs = MIN_RETRY_DELAY_MS;
      statusStore.setState({ isRunning: false, error: null });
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
    abortController = new AbortController();
    return () => {
      abortController?.abort();
      abortController = null;
      clearTimeout(retryTimer);
    };
  }

  return { statusStore, requestSync, start };
}
