import type { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { getAccount, updateAccount } from '@/db/account-cache';
import { getDeviceTimeZone } from '@/i18n/device-locale';
import { disconnectDeletedHealthProfile } from '@/use-cases/connect-health-store';
import { deleteExpiredFiles } from '@/use-cases/delete-expired-files';
import { refreshHealthDays } from '@/use-cases/fetch-health-days';
import type { Session } from '@/use-cases/open-session';
import { publishSnapshot } from '@/use-cases/publish-snapshot';
import { receiveWatchMessages } from '@/use-cases/receive-watch-messages';
import { recoverPendingPhoto } from '@/use-cases/recover-pending-photo';

import { subscribeToChanges } from './change-subscription';
import { startMidnightTimer } from './midnight-timer';
import { subscribeToPreferences } from './preferences-subscription';
import { runInBackground } from './run-in-background';
import { subscribeToWidgetLink } from './widget-link-subscription';

function updateTimeZone({ database }: Session): void {
  const timeZone = getDeviceTimeZone();
  if (getAccount(database).timeZone !== timeZone) {
    updateAccount(database, { timeZone });
  }
}

function handleForeground(session: Session): void {
  runInBackground(updateTimeZone, session);
  runInBackground(receiveWatchMessages, session);
  runInBackground(recoverPendingPhoto, session);
  runInBackground(publishSnapshot, session);
  runInBackground(deleteExpiredFiles, session);
  runInBackground(disconnectDeletedHealthProfile, session);
  runInBackground(refreshHealthDays, session);
  void session.syncScheduler.requestSync();
}

function subscribeToForeground(session: Session): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      handleForeground(session);
    }
  });
  return () => subscription.remove();
}

function subscribeToReconnect({ services, syncScheduler }: Session): () => void {
  return services.networkMonitor.subscribe(() => {
    if (services.networkMonitor.isConnected()) {
      void syncScheduler.requestSync();
    }
  });
}

function subscribeToNewDay(session: Session): () => void {
  return session.calendarStore.subscribe((calendar, previousCalendar) => {
    if (calendar.today !== previousCalendar.today) {
      runInBackground(publishSnapshot, session);
      runInBackground(refreshHealthDays, session);
    }
  });
}

function subscribeToWatchInbox(session: Session): () => void {
  const { watchBridge } = session.services;
  return watchBridge.subscribeToInbox(() => runInBackground(receiveWatchMessages, session));
}

/** Starts everything that runs while signed in. Returns the function that stops it. */
export function startSession(session: Session, queryClient: QueryClient): () => void {
  const cleanupFunctions = [
    session.syncScheduler.start(),
    startMidnightTimer(session),
    subscribeToChanges(session, queryClient),
    subscribeToPreferences(session),
    subscribeToForeground(session),
    subscribeToReconnect(session),
    subscribeToNewDay(session),
    subscribeToWatchInbox(session),
    subscribeToWidgetLink(session),
  ];
  handleForeground(session);
  return () => cleanupFunctions.forEach((cleanUp) => cleanUp());
}
