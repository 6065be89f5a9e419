import type { ReactNode } from 'react';

// TODO: not implemented.
export function CoachScreen(): ReactNode {
  return null;
}
