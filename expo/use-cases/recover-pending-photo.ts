import { createLocalTimestamp, getTimeOfDay } from '@miska/core/calendar/local-timestamp';
import { inferMealType } from '@miska/core/meals/meal-type';
import { findActiveProfile } from '@miska/core/profiles/profile';

import { listProfiles } from '@/db/profiles';

import { createDraft } from './create-draft';
import type { Session } from './open-session';

/** Android can terminate the app while the camera is open. The photo then becomes a draft. */
export async function recoverPendingPhoto(session: Session): Promise<void> {
  const { accountId, database, preferencesStore, services } = session;
  const { activeProfileId } = preferencesStore.getState();
  const profile = findActiveProfile(listProfiles(database), activeProfileId);
  if (!profile) {
    return;
  }
  const photo = await services.photoPicker.recoverPendingPhoto();
  if (!photo) {
    return;
  }

  const photoUri = await services.fileStorage.importFile(accountId, photo.uri);
  const now = createLocalTimestamp(database.getNow());
  try {
    createDraft(database, {
      profileId: profile.id,
      date: now.localDate,
      type: inferMealType(getTimeOfDay(now)),
      source: 'photo',
      inputText: null,
      photoUri,
      recordingUri: null,
    });
  } catch (error) {
    await services.fileStorage.deleteFile(photoUri);
    throw error;
  }
}
