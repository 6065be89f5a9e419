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

/** Omits the messages of other accounts, which stay in the inbox until those sign in. */
export async function readWatchInbox(
  watchBridge: WatchBridge,
  accountId: string,
): Promise<ParsedInboxEntry[]> {
  const entries = await watchBridge.readInbox();
  return entries
    .map(({ name, json }) => ({ name, message: parseMessage(json) }))
    .filter(({ message }) => message === null || message.accountId === accountId);
}

export async function deleteWatchMessages(
  watchBridge: WatchBridge,
  accountId: string,
): Promise<void> {
  for (const { name } of await readWatchInbox(watchBridge, accountId)) {
    await watchBridge.deleteInboxEntry(name);
  }
}
