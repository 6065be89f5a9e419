import { API_URL, backend, mockServer } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import { pressControl, renderApp } from '@test/app/render-app';
import { screen } from 'expo-router/testing-library';
import { http, HttpResponse } from 'msw';

async function renderRoute(url, phoneOptions) {
  const { services } = await createSignedInPhone(phoneOptions);
  await renderApp(services, url);
}

function rejectProfiles() {
  mockServer.use(
    http.post(`${API_URL}/sync/push`, async ({ request }) => {
      const { records } = await request.json();
      const results = records.map(({ id, type }) => ({
        id,
        status: 'rejected',
        code: type === 'profile' ? 'profile_limit' : 'unknown_profile',
      }));
      return HttpResponse.json({ epoch: 'epoch-1', results });
    }),
  );
}

function getStatusRow() {
  return screen.getByRole('button', { name: /^Sync now/ });
}

describe('Today', () => {
  it('shows no notice while the phone is merely offline', async () => {
    backend.isReachable = false;

    await renderRoute('/');

    expect(screen.getByRole('button', { name: 'Log meal' })).toBeOnTheScreen();
    expect(screen.queryByText(/totals may be too low/)).not.toBeOnTheScreen();
  });

  it('leads from a profile over the limit to the Paywall', async () => {
    rejectProfiles();
    await renderRoute('/');

    await pressControl('See plans');

    expect(screen).toHavePathnameWithParams('/paywall?reason=profileLimit');
  });

  it('offers no upgrade for a profile over the limit of the pro plan', async () => {
    rejectProfiles();

    await renderRoute('/', { account: { plan: 'pro' } });

    expect(screen.getByText(/^Your plan has no room for Mum/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'See plans' })).not.toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('shows the time of the last sync', async () => {
    await renderRoute('/settings');

    expect(getStatusRow()).toHaveAccessibleName('Sync now, Up to date, Last sync: Today, 13:00');
  });

  it('counts the changes that wait for a connection', async () => {
    backend.isReachable = false;

    await renderRoute('/settings');

    expect(getStatusRow()).toHaveAccessibleName(/No connection.*2 changes waiting to sync$/);
  });

  it('counts the rejected records', async () => {
    rejectProfiles();

    await renderRoute('/settings');

    expect(getStatusRow()).toHaveAccessibleName(/Partly synced.*2 records are on this phone only$/);
  });

  it('syncs on a tap', async () => {
    backend.isReachable = false;
    await renderRoute('/settings');
    backend.isReachable = true;

    await pressControl(/^Sync now/);

    expect(backend.records).toHaveLength(2);
  });
});
