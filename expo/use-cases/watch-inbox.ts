import { type WatchMessage, watchMessageSchema } from '@miska/core/contract/watch';

import type { WatchBridge } from '@/services/watch/watch-bridge';

interface ParsedInboxEntry {
  name: string;
  /** `null` if the entry is malformed. */
  message: WatchMessage | null;
}

function parseMessage(json: string): WatchMessage | null {
  try {
    return watchMessageSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

async function readParsedEntries(watchBridge: WatchBridge): Promise<ParsedInboxEntry[]> {
  const entries = await watchBridge.readInbox();
  return entries.map(({ name, json }) => ({ name, message: parseMessage(json) }));
}

/** Omits the messages of other accounts, which stay in the inbox until those sign in. */
export async function readWatchInbox(
  watchBridge: WatchBridge,
  accountId: string,
): Promise<ParsedInboxEntry[]> {
  const entries = await readParsedEntries(watchBridge);
  return entries.filter(({ message }) => message === null || message.accountId === accountId);
}

export async function deleteWatchMessages(
  watchBridge: WatchBridge,
  accountIds: string[],
): Promise<void> {
  for (const { name, message } of await readParsedEntries(watchBridge)) {
    if (message && accountIds.includes(message.accountId)) {
      await watchBridge.deleteInboxEntry(name);
    }
  }
}
