import { createSyncScheduler } from './sync-scheduler';

const RUN_DURATION_MS = 100;

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

function startScheduler(task) {
  const runTask = jest.fn(task);
  const scheduler = createSyncScheduler(runTask);
  return { ...scheduler, runTask, stop: scheduler.start() };
}

function runSlowTask() {
  return new Promise((resolve) => setTimeout(resolve, RUN_DURATION_MS));
}

function runFailingTask() {
  return Promise.reject(new Error('No connection'));
}

it('starts no run while another is in progress', async () => {
  const { requestSync, runTask } = startScheduler(runSlowTask);
  requestSync();
  await jest.advanceTimersByTimeAsync(10);

  requestSync();
  await jest.advanceTimersByTimeAsync(10);

  expect(runTask).toHaveBeenCalledTimes(1);
});

it('answers every request during a run with one further run', async () => {
  const { requestSync, runTask } = startScheduler(runSlowTask);
  requestSync();
  await jest.advanceTimersByTimeAsync(10);

  requestSync();
  requestSync();
  await jest.runAllTimersAsync();

  expect(runTask).toHaveBeenCalledTimes(2);
});

it('doubles the retry delay up to five minutes', async () => {
  const startSeconds = [];
  const { requestSync } = startScheduler(() => {
    startSeconds.push(Date.now() / 1000);
    return runFailingTask();
  });

  await requestSync();
  await jest.advanceTimersByTimeAsync(1_200_000);

  expect(startSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

it('resets the retry delay after a successful run', async () => {
  const { requestSync, runTask } = startScheduler(runFailingTask);
  await requestSync();
  runTask.mockResolvedValueOnce(undefined);
  await requestSync();
  await requestSync();

  await jest.advanceTimersByTimeAsync(2000);

  expect(runTask).toHaveBeenCalledTimes(4);
});

it('keeps the error and the progress of an interrupted pull', async () => {
  const { requestSync, statusStore } = startScheduler(({ onProgress }) => {
    onProgress(0.4);
    return runFailingTask();
  });

  await requestSync();

  expect(statusStore.getState()).toEqual({
    isRunning: false,
    error: new Error('No connection'),
    pullRatio: 0.4,
  });
});

it('aborts the current run when it stops', async () => {
  const { requestSync, runTask, stop } = startScheduler(runSlowTask);
  requestSync();
  await jest.advanceTimersByTimeAsync(10);

  stop();

  expect(runTask.mock.calls[0][0].signal.aborted).toBe(true);
});

it('runs nothing after it has stopped', async () => {
  const { requestSync, runTask, stop } = startScheduler(runFailingTask);
  await requestSync();

  stop();
  await requestSync();
  await jest.runAllTimersAsync();

  expect(runTask).toHaveBeenCalledTimes(1);
});
