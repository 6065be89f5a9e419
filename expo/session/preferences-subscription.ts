import type { AccountUpdate } from '@miska/core/contract/account';
import { shallow } from 'zustand/shallow';

import { updateAccount } from '@/db/account-cache';
import type { Preferences } from '@/stores/preferences-store';
import type { Session } from '@/use-cases/open-session';
import { publishSnapshot } from '@/use-cases/publish-snapshot';

import { runInBackground } from './run-in-background';

function selectSharedFields({ language, units, activeProfileId }: Preferences): AccountUpdate {
  return { language, units, activeProfileId };
}

/** Copies this phone's preferences to the snapshot, and to the account to seed the next new phone. */
export function subscribeToPreferences(session: Session): () => void {
  return session.preferencesStore.subscribe((preferences, previousPreferences) => {
    const fields = selectSharedFields(preferences);
    if (!shallow(fields, selectSharedFields(previousPreferences))) {
      runInBackground(publishSnapshot, session);
      runInBackground(updateAccount, session.database, fields);
    }
  });
}
