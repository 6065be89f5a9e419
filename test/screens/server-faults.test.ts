import { screen } from '@testing-library/react-native';
import { completeOnboarding } from '@test/app/first-run';
import { openLogMeal, overrideNextEstimate, typeMeal } from '@test/app/log-meal';
import { API_URL, backend, createErrorResponse, mockServer } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import { fillField, pressControl, renderApp } from '@test/app/render-app';
import { createFakeServices } from '@test/fakes/create-fake-services';
import { buildWaterEntry } from '@test/fixtures/builders';
import { http, HttpResponse } from 'msw';

import { createWaterEntry } from '@/db/water-entries';

it.each([
  ['SMTP is down', 502, 'mail_failed', /^We couldn’t send the email/],
  ['codes are requested too often', 429, 'rate_limited', /^Too many attempts/],
])('keeps the address and gives the reason when %s', async (_fault, status, code, reason) => {
  await renderApp(createFakeServices(API_URL));
  await completeOnboarding();
  mockServer.use(http.post(`${API_URL}/auth/code`, () => createErrorResponse(status, code)));

  await fillField('Email', 'parent@example.com');
  await pressControl('Send code');

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('parent@example.com');
});

it('keeps the meal text and gives the reason when the server has lost its database', async () => {
  await openLogMeal();
  await typeMeal('borscht');
  overrideNextEstimate(createErrorResponse(503, 'service_unavailable'));

  await pressControl('Estimate');

  expect(screen.getByRole('alert')).toHaveTextContent(/^The server is unavailable/);
  expect(screen.getByLabelText('What did you eat?')).toHaveDisplayValue('borscht');
});

describe.each([
  ['a dropped connection', () => HttpResponse.error()],
  ['service_unavailable', () => createErrorResponse(503, 'service_unavailable')],
  ['rate_limited', () => createErrorResponse(429, 'rate_limited')],
])('a push that ends with %s', (_fault, createResponse) => {
  beforeEach(async () => {
    const { services, database, profile } = await createSignedInPhone();
    createWaterEntry(database, buildWaterEntry(profile.id));
    mockServer.use(http.post(`${API_URL}/sync/push`, createResponse));
    await renderApp(services, '/settings');
  });

  it('leaves its changes counted in Settings', () => {
    expect(screen.getByRole('button', { name: /^Sync now/ })).toHaveTextContent(/3 changes/);
  });

  it('is sent again after the server recovers', async () => {
    mockServer.resetHandlers();

    await pressControl(/^Sync now/);

    expect(backend.records.map(({ type }) => type)).toContain('waterEntry');
  });
});
