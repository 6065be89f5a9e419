import type { ReactNode } from 'react';

// TODO: not implemented.
export function FrequentMealChips(): ReactNode {
  return null;
}
