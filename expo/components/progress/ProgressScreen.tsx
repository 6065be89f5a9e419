import type { ReactNode } from 'react';

// TODO: not implemented.
export function ProgressScreen(): ReactNode {
  return null;
}
