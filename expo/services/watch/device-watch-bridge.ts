import { type NativeModule, requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { InboxEntry, WatchBridge } from './watch-bridge';

/** Implemented in modules/watch-bridge/ios/WatchBridgeModule.swift. */
declare class WatchBridgeModule extends NativeModule<{ onInboxChange(): void }> {
  setWidgetSnapshot(json: string | null): Promise<void>;
  sendContext(json: string): Promise<void>;
  readInbox(): Promise<InboxEntry[]>;
  deleteInboxEntry(name: string): Promise<void>;
}

const noOpWatchBridge: WatchBridge = {
  setWidgetSnapshot: async () => {},
  sendContext: async () => {},
  readInbox: async () => [],
  deleteInboxEntry: async () => {},
  subscribeToInbox: () => () => {},
};

export function createDeviceWatchBridge(): WatchBridge {
  // The watch app and the widgets are Apple targets, so only iOS has the native module.
  if (Platform.OS !== 'ios') {
    return noOpWatchBridge;
  }
  const nativeModule = requireNativeModule<WatchBridgeModule>('WatchBridge');
  return {
    setWidgetSnapshot: (snapshot) =>
      nativeModule.setWidgetSnapshot(snapshot ? JSON.stringify(snapshot) : null),
    sendContext: (context) => nativeModule.sendContext(JSON.stringify(context)),
    readInbox: () => nativeModule.readInbox(),
    deleteInboxEntry: (name) => nativeModule.deleteInboxEntry(name),
    subscribeToInbox: (listener) => {
      const subscription = nativeModule.addListener('onInboxChange', listener);
      return () => subscription.remove();
    },
  };
}
