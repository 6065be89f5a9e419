import type { UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * Returns a `mutate` that ignores further calls unless the previous one failed. A second tap can
 * arrive before `isPending` has disabled the button, or after success while the screen closes.
 */
export function useMutateOnce<Result, Variables>({
  mutate,
}: UseMutationResult<Result, Error, Variables>): (variables: Variables) => void {
  const hasStartedRef = useRef(false);

  function allowRetry(): void {
    hasStartedRef.current = false;
  }

  return (variables) => {
    if (!hasStartedRef.current) {
      hasStartedRef.current = true;
      mutate(variables, { onError: allowRetry });
    }
  };
}
