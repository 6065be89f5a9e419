import type { WatchContext, WatchMessage, WidgetSnapshot } from '@miska/core/contract/watch';

import type { InboxEntry, WatchBridge } from '@/services/watch/watch-bridge';

export interface FakeWatchBridge extends WatchBridge {
  /** Writes `entry` to the inbox, replacing one with the same name, and notifies the subscribers. */
  deliverEntry(entry: InboxEntry): void;
  deliverMessage(message: WatchMessage): void;
  getWidgetSnapshot(): WidgetSnapshot | null;
  /** Returns `null` until a context has been sent. */
  getContext(): WatchContext | null;
}

export function createFakeWatchBridge(): FakeWatchBridge {
  const inbox = new Map<string, InboxEntry>();
  const listeners = new Set<() => void>();
  let lastSnapshot: WidgetSnapshot | null = null;
  let lastContext: WatchContext | null = null;

  function deliverEntry(entry: InboxEntry): void {
    inbox.set(entry.name, entry);
    listeners.forEach((listener) => listener());
  }

  return {
    setWidgetSnapshot: async (snapshot) => {
      lastSnapshot = snapshot;
    },
    sendContext: async (context) => {
      lastContext = context;
    },
    readInbox: async () => [...inbox.values()],
    deleteInboxEntry: async (name) => {
      inbox.delete(name);
    },
    subscribeToInbox: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    deliverEntry,
    deliverMessage: (message) => deliverEntry({ name: message.id, json: JSON.stringify(message) }),
    getWidgetSnapshot: () => lastSnapshot,
    getContext: () => lastContext,
  };
}
