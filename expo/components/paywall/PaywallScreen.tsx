import type { ReactNode } from 'react';

// TODO: not implemented.
export function PaywallScreen(): ReactNode {
  return null;
}
