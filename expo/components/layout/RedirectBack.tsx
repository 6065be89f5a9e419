import { type ReactNode, useEffect } from 'react';

import { navigateBack } from './ScreenHeader';

/** Closes a screen whose record was deleted, on this phone or on another. */
export function RedirectBack(): ReactNode {
  useEffect(navigateBack, []);
  return null;
}
