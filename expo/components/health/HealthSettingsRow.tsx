import type { ReactNode } from 'react';

// TODO: not implemented.
export function HealthSettingsRow(): ReactNode {
  return null;
}
