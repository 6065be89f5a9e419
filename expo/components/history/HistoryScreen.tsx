import type { ReactNode } from 'react';

// TODO: not implemented.
export function HistoryScreen(): ReactNode {
  return null;
}
