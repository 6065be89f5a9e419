import type { ReactNode } from 'react';

// TODO: not implemented.
export function SyncNotice(): ReactNode {
  return null;
}
