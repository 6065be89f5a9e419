import type { WatchContext, WidgetSnapshot } from '@miska/core/contract/watch';

/** A message from the watch. It stays in the inbox, across launches, until it is deleted. */
export interface InboxEntry {
  /** The id that the watch gave the message, so a malformed one can be acknowledged too. */
  name: string;
  /** Not validated: parse it with `watchMessageSchema`. */
  json: string;
}

export interface WatchBridge {
  /** Writes the widgets' snapshot, or clears it for `null`, and reloads their timelines. */
  setWidgetSnapshot(snapshot: WidgetSnapshot | null): Promise<void>;
  /** Resolves with no watch in reach too: the latest context is delivered when one is. */
  sendContext(context: WatchContext): Promise<void>;
  /** Returns the entries of every account, in no particular order. */
  readInbox(): Promise<InboxEntry[]>;
  /** Does nothing if the inbox has no entry with `name`. */
  deleteInboxEntry(name: string): Promise<void>;
  /** Calls `listener` after an entry is written. Returns the function that unsubscribes. */
  subscribeToInbox(listener: () => void): () => void;
}
