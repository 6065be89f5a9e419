import {
  createFakeNetworkMonitor,
  type FakeNetworkMonitor,
} from '@test/fakes/network-monitor.fake';

/** Starts connected whatever `navigator.onLine` says: the loopback server needs no network. */
export function createPreviewNetworkMonitor(): FakeNetworkMonitor {
  const networkMonitor = createFakeNetworkMonitor();
  window.addEventListener('online', () => networkMonitor.setConnected(true));
  window.addEventListener('offline', () => networkMonitor.setConnected(false));
  return networkMonitor;
}
