import { toLocalDate } from '@miska/core/calendar/local-date';
import type { WatchContext, WidgetSnapshot } from '@miska/core/contract/watch';
import { findActiveProfile } from '@miska/core/profiles/profile';

import { getDailySummary } from '@/db/daily-summaries';
import { listProfiles } from '@/db/profiles';
import { listAcknowledgedIds } from '@/db/watch-receipts';

import type { AppRuntime } from './app-runtime';
import type { Session } from './open-session';

function buildSnapshot({ accountId, database, preferencesStore }: Session): WidgetSnapshot | null {
  const { activeProfileId, units, language } = preferencesStore.getState();
  const profile = findActiveProfile(listProfiles(database), activeProfileId);
  if (!profile) {
    return null;
  }
  // Not `calendarStore`: a watch message can resume the app before the midnight timer has fired.
  const summary = getDailySummary(database, profile.id, toLocalDate(database.getNow()));
  return {
    accountId,
    profileId: profile.id,
    profileName: profile.name,
    date: summary.date,
    kcalEaten: Math.round(summary.kcal),
    kcalGoal: summary.targets.kcal,
    waterMl: summary.waterMl,
    waterGoalMl: summary.targets.waterMl,
    units,
    language,
  };
}

async function publishContext({ services }: AppRuntime, context: WatchContext): Promise<void> {
  const { watchBridge } = services;
  await Promise.all([
    watchBridge.setWidgetSnapshot(context.snapshot),
    watchBridge.sendContext(context),
  ]);
}

/** Sends the active profile's day to the widgets and the watch. */
export async function publishSnapshot(session: Session): Promise<void> {
  // A call that was queued before sign-out must not restore the cleared snapshot.
  if (session.authStore.getState().accountId === session.accountId) {
    await publishContext(session, {
      snapshot: buildSnapshot(session),
      acknowledgedIds: listAcknowledgedIds(session.database),
    });
  }
}

export function clearSnapshot(runtime: AppRuntime): Promise<void> {
  return publishContext(runtime, { snapshot: null, acknowledgedIds: [] });
}
