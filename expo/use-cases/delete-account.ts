import { endSession } from './end-session';
import type { Session } from './open-session';

/** The server goes first, so a failed request erases nothing on this phone. */
export async function deleteAccount(session: Session): Promise<void> {
  await session.api.deleteAccount();
  endSession(session, session.accountId, 'accountDeleted');
}
