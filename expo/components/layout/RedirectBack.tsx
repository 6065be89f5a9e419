import { type ReactNode, useEffect } from 'react';

import { navigateBack } from './navigate-back';

/** Closes a screen whose record was deleted, on this phone or on another. */
export function RedirectBack(): ReactNode {
  useEffect(navigateBack, []);
  return null;
}
