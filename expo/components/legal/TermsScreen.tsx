import type { ReactNode } from 'react';

// TODO: not implemented.
export function TermsScreen(): ReactNode {
  return null;
}
