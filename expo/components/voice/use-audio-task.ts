import { useEffect, useRef, useState } from 'react';

import type { AudioTask } from '@/services/voice/voice-input';

interface AudioTaskControls {
  isRunning: boolean;
  /** Resolves to `null` if a task is already running, or if an unmount cut this one short. */
  runTask: <Result>(startTask: () => AudioTask<Result>) => Promise<Result | null>;
  stopTask: () => void;
}

/** Runs one audio task at a time, and stops it when the component unmounts. */
export function useAudioTask(): AudioTaskControls {
  const taskRef = useRef<AudioTask<unknown> | null>(null);
  const [isRunning, setIsRunning] = useState(false);

  useEffect(() => {
    return () => {
      taskRef.current?.stop();
      taskRef.current = null;
    };
  }, []);

  async function runTask<Result>(startTask: () => AudioTask<Result>): Promise<Result | null> {
    if (taskRef.current) {
      return null;
    }
    const task = startTask();
    taskRef.current = task;
    setIsRunning(true);
    try {
      const result = await task.result;
      return taskRef.current === task ? result : null;
    } finally {
      taskRef.current = null;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask, stopTask: () => taskRef.current?.stop() };
}
