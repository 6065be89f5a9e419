import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from './use-double-tap-guard';

/**
 * Wraps `onPress` so that it ignores a tap just after its screen regains focus. For a button at
 * the position of the next screen's Save, where it receives the second tap of a double tap.
 */
export function useRefocusTapGuard(onPress: () => void): () => void {
  const isLockedRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => {
        isLockedRef.current = false;
      }, DOUBLE_TAP_INTERVAL_MS);
      return () => {
        clearTimeout(timer);
        isLockedRef.current = true;
      };
    }, []),
  );
  return () => {
    if (!isLockedRef.current) {
      onPress();
    }
  };
}
