import type { ReactNode } from 'react';

// TODO: not implemented.
export function FirstSyncScreen(): ReactNode {
  return null;
}
