import type { ReactNode } from 'react';

// TODO: not implemented.
export function HealthCard(): ReactNode {
  return null;
}
