import { useEffect, useState } from 'react';

/** Counts the seconds since `isRunning` became `true`, and returns to 0 when it ends. */
export function useElapsedSeconds(isRunning: boolean): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const intervalId = setInterval(() => setElapsedSeconds((seconds) => seconds + 1), 1000);
    return () => {
      clearInterval(intervalId);
      setElapsedSeconds(0);
    };
  }, [isRunning]);

  return elapsedSeconds;
}
