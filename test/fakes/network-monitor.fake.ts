import type { NetworkMonitor } from '@/services/network/network-monitor';

export interface FakeNetworkMonitor extends NetworkMonitor {
  setConnected(isConnected: boolean): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const listeners = new Set<() => void>();
  let isConnected = true;

  return {
    isConnected: () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach((listener) => listener());
    },
  };
}
