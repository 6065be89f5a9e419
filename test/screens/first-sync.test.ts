import { screen } from '@testing-library/react-native';
import { completeOnboarding, signInByEmail } from '@test/app/first-run';
import { API_URL, backend, createErrorResponse, mockServer } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import { pressControl, renderApp, restartApp } from '@test/app/render-app';
import { createFakeServices } from '@test/fakes/create-fake-services';
import { buildMeal, buildWaterEntry } from '@test/fixtures/builders';
import { buildProfileRecord } from '@test/server/sync-records';
import { delay, http, HttpResponse } from 'msw';

import { createMeal } from '@/db/meals';
import { createWaterEntry } from '@/db/water-entries';

const PULL_URL = `${API_URL}/sync/pull`;

async function signInOnNewPhone() {
  const services = createFakeServices(API_URL);
  await renderApp(services);
  await completeOnboarding();
  await signInByEmail();
  return services;
}

/** Serves `records` as the first 40% of the account, and leaves the rest to `respondToNextPage`. */
function serveFirstPage(records, respondToNextPage) {
  const firstPage = { epoch: 'epoch-1', records, cursor: 400, remainingCount: 600 };
  mockServer.use(
    http.get(PULL_URL, ({ request }) =>
      request.url.endsWith('cursor=0') ? HttpResponse.json(firstPage) : respondToNextPage(),
    ),
  );
}

function createLastPage(records) {
  return HttpResponse.json({ epoch: 'epoch-1', records, cursor: 1000, remainingCount: 0 });
}

it('brings every record to a new phone, and no extra profile', async () => {
  const { services, database, profile } = await createSignedInPhone();
  createMeal(database, buildMeal(profile.id));
  createWaterEntry(database, buildWaterEntry(profile.id));
  await renderApp(services);
  screen.unmount();

  await signInOnNewPhone();

  expect(screen.getAllByText(/Boiled eggs/)[0]).toBeOnTheScreen();
  expect(screen.getByText('250 / 2,000 ml')).toBeOnTheScreen();
  expect(backend.records.filter(({ type }) => type === 'profile')).toHaveLength(1);
});

it('shows the progress until a profile has arrived', async () => {
  serveFirstPage([], () => delay('infinite'));

  await signInOnNewPhone();

  expect(screen.getByRole('heading', { name: 'Getting things ready' })).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

it('opens Today with the progress once a profile has arrived', async () => {
  serveFirstPage([buildProfileRecord()], () => delay('infinite'));

  await signInOnNewPhone();

  expect(screen.getByRole('button', { name: 'Log meal' })).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Records downloaded' })).toHaveAccessibilityValue({
    now: 40,
  });
});

it('warns on Today that an interrupted pull leaves the totals incomplete', async () => {
  serveFirstPage([buildProfileRecord()], HttpResponse.error);

  await restartApp(await signInOnNewPhone());

  expect(screen.getByText(/totals may be too low/)).toBeOnTheScreen();
});

it('resumes after a restart without offering Profile Setup', async () => {
  serveFirstPage([], HttpResponse.error);
  const services = await signInOnNewPhone();
  expect(screen.getByRole('heading', { name: 'No connection' })).toBeOnTheScreen();
  const requestedUrls = [];
  mockServer.use(
    http.get(PULL_URL, ({ request }) => {
      requestedUrls.push(request.url);
      return createLastPage(requestedUrls.length === 1 ? [buildProfileRecord()] : []);
    }),
  );

  await restartApp(services);

  expect(requestedUrls[0]).toBe(`${PULL_URL}?cursor=400`);
  expect(screen.getByRole('button', { name: 'Log meal' })).toBeOnTheScreen();
});

it('names a server failure and recovers on Retry', async () => {
  backend.records.push(buildProfileRecord());
  mockServer.use(http.get(PULL_URL, () => createErrorResponse(503, 'service_unavailable')));
  await signInOnNewPhone();
  expect(screen.getByText(/^The server is unavailable/)).toBeOnTheScreen();
  mockServer.resetHandlers();

  await pressControl('Retry');

  expect(screen.getByRole('button', { name: 'Log meal' })).toBeOnTheScreen();
});

it('offers sign-out while the pull is running', async () => {
  serveFirstPage([], () => delay('infinite'));

  await signInOnNewPhone();

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
});
