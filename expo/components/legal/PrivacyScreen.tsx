import type { ReactNode } from 'react';

// TODO: not implemented.
export function PrivacyScreen(): ReactNode {
  return null;
}
