import { act, screen, userEvent } from '@testing-library/react-native';
import { NOW } from '@test/fixtures/builders';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { AppProvider } from '@/providers/AppProvider';
import type { AppServices } from '@/services/app-services';

import { mockServer, resetBackend } from './mock-backend';

// Importing this module gives a test file the mock backend, fake timers set to NOW, and AppState.

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));
afterAll(() => mockServer.close());
beforeEach(() => {
  resetBackend();
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Advances the fake clock, and runs the requests, writes and renders that become due. */
export async function advanceTime(durationMs = 100): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** A render can start more work, such as the first sync, so one pass is not enough. */
export async function flushPendingWork(): Promise<void> {
  await advanceTime();
  await advanceTime();
  await advanceTime();
}

export async function renderApp(services: AppServices, initialUrl = '/'): Promise<void> {
  renderRouter('expo/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProvider services={services}>{children}</AppProvider>,
  });
  await flushPendingWork();
}

/** Simulates termination and a cold start: only what `services` stored survives. */
export async function restartApp(services: AppServices): Promise<void> {
  screen.unmount();
  await renderApp(services);
}

export async function setAppState(appState: AppStateStatus): Promise<void> {
  act(() => appStateListeners.forEach((listener) => listener(appState)));
  await flushPendingWork();
}

/** One tap on the control with this accessible name. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  await flushPendingWork();
}

/** Replaces the text of the field with this label. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
  await advanceTime();
}
