import { screen, userEvent } from '@testing-library/react-native';
import { delay, http } from 'msw';

import { API_URL, mockServer } from './mock-backend';
import { createSignedInPhone, type Phone } from './phone';
import { advanceTime, fillField, flushPendingWork, pressControl, renderApp } from './render-app';

const ESTIMATE_URL = `${API_URL}/ai/estimate`;

export async function openLogMeal(
  ...phoneOptions: Parameters<typeof createSignedInPhone>
): Promise<Phone> {
  const phone = await createSignedInPhone(...phoneOptions);
  await renderApp(phone.services);
  await pressControl('Log meal');
  return phone;
}

export async function typeMeal(text = 'two boiled eggs and toast'): Promise<void> {
  await fillField('What did you eat?', text);
}

export async function photographMeal(): Promise<void> {
  await pressControl('Photo', 'radio');
  await pressControl('Take photo');
}

export async function holdMicrophone(): Promise<void> {
  const button = screen.getByRole('button', { name: 'Start recording' });
  const user = userEvent.setup({ advanceTimers: advanceTime });
  await user.longPress(button, { duration: 2000 });
  await flushPendingWork();
}

export async function speakMeal(): Promise<void> {
  await pressControl('Voice', 'radio');
  await holdMicrophone();
}

/** Delays the mock backend's answer to every estimate. */
export function delayEstimates(durationMs: number): void {
  mockServer.use(http.post(ESTIMATE_URL, () => delay(durationMs)));
}

export function overrideNextEstimate(response: Response): void {
  mockServer.use(http.post(ESTIMATE_URL, () => response, { once: true }));
}
