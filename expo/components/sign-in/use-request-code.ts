import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { usePreference } from '@/hooks/preferences';
import { useRuntime } from '@/providers/contexts';

export function useRequestCode(
  onCodeSent: (email: string) => void,
): UseMutationResult<void, Error, string> {
  const { authApi } = useRuntime();
  const language = usePreference('language');
  return useMutation({
    mutationFn: (email) => authApi.requestCode({ email, language }),
    onSuccess: (_result, email) => onCodeSent(email),
  });
}
