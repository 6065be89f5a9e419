import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useSession } from '@/providers/contexts';
import { shareExport } from '@/use-cases/share-export';

interface ExportState {
  startExport: () => void;
  isPending: boolean;
  hasFailed: boolean;
  /** From 0 to 1. */
  progressRatio: number;
}

/** Unmounting aborts the export, so the share sheet never opens over another screen. */
export function useExport(): ExportState {
  const session = useSession();
  const [progressRatio, setProgressRatio] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (signal: AbortSignal) =>
      shareExport(session, { signal, onProgress: setProgressRatio }),
    onSettled: () => {
      controllerRef.current = null;
    },
    meta: { hasOwnErrorHandling: true },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function startExport(): void {
    // A double tap can arrive before `isPending` has disabled the button.
    if (controllerRef.current === null) {
      controllerRef.current = new AbortController();
      setProgressRatio(0);
      mutate(controllerRef.current.signal);
    }
  }

  return { startExport, isPending, hasFailed: isError, progressRatio };
}
