import type { ReactNode } from 'react';

// TODO: not implemented.
export function SyncStatusRow(): ReactNode {
  return null;
}
