import type { ReactNode } from 'react';

// TODO: not implemented.
export function SettingsScreen(): ReactNode {
  return null;
}
