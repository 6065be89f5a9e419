import type { ReactNode } from 'react';

import { OverLimitNotice } from './OverLimitNotice';
import { PullNotice } from './PullNotice';

/** Renders nothing during an ordinary sync, and nothing while the phone is merely offline. */
export function SyncNotice(): ReactNode {
  return (
    <>
      <PullNotice />
      <OverLimitNotice />
    </>
  );
}
