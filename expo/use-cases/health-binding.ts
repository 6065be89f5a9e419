import type { AppRuntime } from './app-runtime';

/** Returns the profile of `accountId` that this phone's health store is bound to, if any. */
export function getHealthProfileId(
  { preferencesStore }: AppRuntime,
  accountId: string,
): string | null {
  return preferencesStore.getState().healthProfileIdsByAccountId[accountId] ?? null;
}

export function bindHealthProfile(
  { preferencesStore }: AppRuntime,
  accountId: string,
  profileId: string,
): void {
  const bindings = preferencesStore.getState().healthProfileIdsByAccountId;
  preferencesStore.setState({
    healthProfileIdsByAccountId: { ...bindings, [accountId]: profileId },
  });
}

export function unbindHealthProfile({ preferencesStore }: AppRuntime, accountId: string): void {
  const bindings = { ...preferencesStore.getState().healthProfileIdsByAccountId };
  delete bindings[accountId];
  preferencesStore.setState({ healthProfileIdsByAccountId: bindings });
}
