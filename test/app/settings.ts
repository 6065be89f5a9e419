import { act, fireEvent, screen } from '@testing-library/react-native';
import type { FakeServices } from '@test/fakes/create-fake-services';

import { backend } from './mock-backend';
import { flushPendingWork, pressControl } from './render-app';

export function setAirplaneMode(services: FakeServices, isOn: boolean): void {
  backend.isReachable = !isOn;
  act(() => services.networkMonitor.setConnected(!isOn));
}

export async function switchAiConsent(isOn: boolean): Promise<void> {
  fireEvent(screen.getByRole('switch', { name: 'Allow AI processing' }), 'valueChange', isOn);
  await flushPendingWork();
}

/** Starts on Settings. Stops at the warning if changes remain unsynced. */
export async function requestSignOut(): Promise<void> {
  await pressControl('Sign out');
  await pressControl('Sync and sign out');
}
