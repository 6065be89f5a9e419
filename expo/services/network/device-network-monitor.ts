import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkMonitor } from './network-monitor';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  const listeners = new Set<() => void>();
  // An unknown state counts as connected, so that a request is attempted.
  let isConnected = true;

  // The reachability check polls a third-party host.
  configure({ reachabilityShouldRun: () => false });
  addEventListener((state) => {
    const wasConnected = isConnected;
    isConnected = state.isConnected ?? true;
    if (isConnected !== wasConnected) {
      listeners.forEach((listener) => listener());
    }
  });

  return {
    isConnected: () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
