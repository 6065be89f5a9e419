import { useEffect, useRef, useState } from 'react';

import type { AudioTask } from '@/services/voice/voice-input';

interface AudioTaskControls {
  isRunning: boolean;
  /** Resolves to `null`, without calling `startTask`, if a task is already running. */
  runTask: <Result>(startTask: () => AudioTask<Result>) => Promise<Result | null>;
  stopTask: () => void;
}

/** Runs one audio task at a time, and stops it when the component unmounts. */
export function useAudioTask(): AudioTaskControls {
  const taskRef = useRef<AudioTask<unknown> | null>(null);
  const [isRunning, setIsRunning] = useState(false);

  useEffect(() => () => taskRef.current?.stop(), []);

  async function runTask<Result>(startTask: () => AudioTask<Result>): Promise<Result | null> {
    if (taskRef.current) {
      return null;
    }
    const task = startTask();
    taskRef.current = task;
    setIsRunning(true);
    try {
      return await task.result;
    } finally {
      taskRef.current = null;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask, stopTask: () => taskRef.current?.stop() };
}
