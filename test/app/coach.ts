import { http } from 'msw';

import { API_URL, mockServer } from './mock-backend';
import { fillField, flushPendingWork, pressControl } from './render-app';

export async function sendQuestion(question: string): Promise<void> {
  await fillField('Your question', question);
  await pressControl('Send');
}

/** Keeps coach requests pending. The returned function passes them on to the other handlers. */
export function pauseCoachRequests(): () => Promise<void> {
  let resumeRequests: () => void;
  const resumption = new Promise<void>((resolve) => {
    resumeRequests = resolve;
  });
  mockServer.use(http.post(`${API_URL}/ai/coach`, () => resumption));
  return async () => {
    resumeRequests();
    await flushPendingWork();
  };
}
