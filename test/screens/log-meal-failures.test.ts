import { act, screen } from '@testing-library/react-native';
import {
  delayEstimates,
  openLogMeal,
  overrideNextEstimate,
  photographMeal,
  speakMeal,
  typeMeal,
} from '@test/app/log-meal';
import { backend, createErrorResponse } from '@test/app/mock-backend';
import { flushPendingWork, pressControl, restartApp } from '@test/app/render-app';
import { FAKE_FILE_BASE64 } from '@test/fakes/file-storage.fake';
import { buildFoodItem, TODAY } from '@test/fixtures/builders';
import { HttpResponse } from 'msw';

import { listDrafts } from '@/db/meals';

describe.each([
  ['text', typeMeal],
  ['voice', speakMeal],
  ['photo', photographMeal],
])('a meal by %s', (source, enterMeal) => {
  it('returns to Today as a draft when the server is unreachable', async () => {
    const { database } = await openLogMeal();
    await enterMeal();
    backend.isReachable = false;

    await pressControl('Estimate');

    expect(screen.getByText('No connection, saved as draft')).toBeOnTheScreen();
    expect(screen.getByText('1 meal to review')).toBeOnTheScreen();
    expect(listDrafts(database)).toMatchObject([{ source }]);
  });

  it('returns to Today as a draft after 20 s without an answer', async () => {
    await openLogMeal();
    await enterMeal();
    delayEstimates(60_000);
    await pressControl('Estimate');

    // msw detects an abort in a faked microtask, which only a synchronous advance runs in time.
    act(() => jest.advanceTimersByTime(20_000));
    await flushPendingWork();

    expect(screen.getByText('No connection, saved as draft')).toBeOnTheScreen();
    expect(screen.getByText('1 meal to review')).toBeOnTheScreen();
  });
});

it('says while offline that Estimate saves a draft', async () => {
  const { services } = await openLogMeal();

  act(() => services.networkMonitor.setConnected(false));

  expect(screen.getByText('You’re offline. Estimate saves a draft.')).toBeOnTheScreen();
});

describe('a failed estimate', () => {
  it.each([
    ['llm_failed', 502, /^The AI didn’t answer/],
    ['no_food_found', 422, /^No food was recognised/],
    ['rate_limited', 429, /^Too many attempts/],
  ])('stays on Log Meal with the input and the reason for %s', async (code, status, reason) => {
    await openLogMeal();
    await typeMeal('borscht');
    overrideNextEstimate(createErrorResponse(status, code));

    await pressControl('Estimate');

    expect(screen.getByRole('alert')).toHaveTextContent(reason);
    expect(screen.getByLabelText('What did you eat?')).toHaveDisplayValue('borscht');
  });

  it('shows the unchanged AI actions in place of its reason after an edit', async () => {
    await openLogMeal();
    await typeMeal('brscht');
    overrideNextEstimate(createErrorResponse(502, 'llm_failed'));
    await pressControl('Estimate');

    await typeMeal('borscht');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(screen.getByText('5 AI actions left today')).toBeOnTheScreen();
  });

  it('stores no item from a reply with grams of -5', async () => {
    const { database } = await openLogMeal();
    await typeMeal('borscht');
    const aiUsage = { periodStart: TODAY, used: 0, limit: 5 };
    overrideNextEstimate(HttpResponse.json({ items: [buildFoodItem({ grams: -5 })], aiUsage }));

    await pressControl('Estimate');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(listDrafts(database)).toMatchObject([{ inputText: 'borscht', items: [] }]);
  });

  it('is retried on the same draft, with the corrected text', async () => {
    const { database } = await openLogMeal();
    await typeMeal('brscht');
    overrideNextEstimate(createErrorResponse(422, 'no_food_found'));
    await pressControl('Estimate');

    await typeMeal('borscht');
    await pressControl('Estimate');

    expect(listDrafts(database)).toMatchObject([{ inputText: 'borscht', aiEstimated: true }]);
  });

  it('leaves its draft on Today after Back', async () => {
    await openLogMeal();
    await typeMeal();
    overrideNextEstimate(createErrorResponse(502, 'llm_failed'));
    await pressControl('Estimate');

    await pressControl('Back');

    expect(screen.getByText('1 meal to review')).toBeOnTheScreen();
  });
});

describe('termination', () => {
  it('during the request loses no input', async () => {
    const { services } = await openLogMeal();
    await typeMeal('borscht');
    delayEstimates(60_000);
    await pressControl('Estimate');

    await restartApp(services);

    expect(screen.getByRole('button', { name: /^borscht/ })).toBeOnTheScreen();
  });

  it('during review loses no estimate and costs no second action', async () => {
    const { services } = await openLogMeal();
    await typeMeal();
    await pressControl('Estimate');

    await restartApp(services);
    await pressControl(/^Boiled eggs, Toast/);

    expect(screen.getByRole('heading', { name: 'Review estimate' })).toBeOnTheScreen();
    expect(backend.account.aiUsage.used).toBe(1);
  });
});

describe.each(['databaseStorage', 'fileStorage'])('a failing write to %s', (storageName) => {
  async function submitPhotoWhileFailing() {
    const phone = await openLogMeal();
    await typeMeal('fried in butter');
    await photographMeal();
    phone.services[storageName].setWritesFailing(true);
    await pressControl('Estimate');
    phone.services[storageName].setWritesFailing(false);
    return phone;
  }

  it('is reported before any AI request', async () => {
    await submitPhotoWhileFailing();

    expect(screen.getByRole('alert')).toHaveTextContent(/free space/);
    expect(backend.estimateRequests).toEqual([]);
  });

  it('keeps the photo and the note for a retry', async () => {
    await submitPhotoWhileFailing();

    await pressControl('Estimate');

    expect(backend.estimateRequests).toEqual([
      { language: 'en', text: 'fried in butter', photoBase64: FAKE_FILE_BASE64 },
    ]);
  });

  it('leaves no file behind when the user leaves', async () => {
    const { services } = await submitPhotoWhileFailing();

    await pressControl('Back');
    await pressControl('Leave');

    expect(services.fileStorage.listPaths()).toEqual([]);
    expect(services.fileStorage.listDeletedTemporaryUris()).toEqual(['file:///cache/photo-1.jpg']);
  });
});
