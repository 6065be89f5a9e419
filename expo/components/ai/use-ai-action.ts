import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { hasErrorCode } from '@/api/api-error';
import { useSetAiConsent } from '@/hooks/account';

import type { ConsentSheetProps } from './ConsentSheet';

/** No callback runs after the screen has unmounted. `perform` stores its own result. */
interface AiActionOptions<Input> {
  perform: (input: Input) => Promise<void>;
  onSuccess: (input: Input) => void;
  /** The user declined consent, or the quota is used up and the Paywall opens next. */
  onRefusal?: (input: Input) => void;
  onError: (error: Error, input: Input) => void;
}

interface AiAction<Input> {
  /** Does nothing while an earlier call is pending. */
  runAction: (input: Input) => void;
  isPending: boolean;
  /** For a `ConsentSheet` on the calling screen. */
  consentSheetProps: ConsentSheetProps;
}

/** The consent and quota flow of every AI action. */
export function useAiAction<Input extends object>(
  options: AiActionOptions<Input>,
): AiAction<Input> {
  const [inputAwaitingConsent, setInputAwaitingConsent] = useState<Input | null>(null);
  const { mutate: setAiConsent } = useSetAiConsent();
  // `isPending` changes only with the next render, which a double tap can precede.
  const isRunningRef = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: options.perform,
    meta: { hasOwnErrorHandling: true },
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function handleError(error: Error, input: Input): void {
    if (hasErrorCode(error, 'consent_required')) {
      setInputAwaitingConsent(input);
    } else if (hasErrorCode(error, 'quota_exceeded')) {
      options.onRefusal?.(input);
      router.push({ pathname: '/paywall', params: { reason: 'aiQuota' } });
    } else {
      options.onError(error, input);
    }
  }

  function runAction(input: Input): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    mutate(input, { onSuccess: () => options.onSuccess(input), onError: handleError });
  }

  function resolveConsent(isAllowed: boolean): void {
    if (!inputAwaitingConsent) {
      return;
    }
    setInputAwaitingConsent(null);
    if (isAllowed) {
      setAiConsent(true, { onSuccess: () => runAction(inputAwaitingConsent) });
    } else {
      options.onRefusal?.(inputAwaitingConsent);
    }
  }

  return {
    runAction,
    isPending,
    consentSheetProps: {
      isVisible: inputAwaitingConsent !== null,
      onAllow: () => resolveConsent(true),
      onDecline: () => resolveConsent(false),
    },
  };
}
