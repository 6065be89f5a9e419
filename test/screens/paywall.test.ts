import { act, screen } from '@testing-library/react-native';
import { backend } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import {
  advanceTime,
  flushPendingWork,
  pressControl,
  renderApp,
  setAppState,
} from '@test/app/render-app';

import { BillingError } from '@/services/billing/billing';
import { unavailableBilling } from '@/services/billing/unavailable-billing';

const HOUR_MS = 3_600_000;
const PRO_FOR_ONE_HOUR = { plan: 'pro', planExpiresAt: '2027-01-07T12:00:00.000Z' };

async function renderPaywall({ account, query = '' } = {}) {
  const { services } = await createSignedInPhone({ account });
  await renderApp(services, `/paywall${query}`);
  return services;
}

async function disconnectPhone(services) {
  backend.isReachable = false;
  act(() => services.networkMonitor.setConnected(false));
  await flushPendingWork();
}

describe('on the free plan', () => {
  it.each([
    ['', 'More room at the table'],
    ['?reason=aiQuota', 'No AI actions left today'],
    ['?reason=profileLimit', 'All profiles are in use'],
    ['?reason=unknown', 'More room at the table'],
  ])('leads /paywall%s with "%s"', async (query, expectedHeading) => {
    await renderPaywall({ query });

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('compares the limits of the plans', async () => {
    await renderPaywall();

    expect(
      screen.getByLabelText('Free, Your plan, 5 AI actions a day, 3 profiles'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Pro, 100 AI actions a day, 8 profiles')).toBeOnTheScreen();
  });

  it('states the renewal terms of the selected offer', async () => {
    await renderPaywall();

    await pressControl('Yearly, $39.99 a year', 'radio');

    expect(screen.getByText(/charged \$39\.99 now.*renews every year/)).toBeOnTheScreen();
  });

  it.each([
    ['Terms', '/terms'],
    ['Privacy', '/privacy'],
    ['Close', '/'],
  ])('navigates from %s to %s', async (label, expectedPathname) => {
    await renderPaywall();

    await pressControl(label);

    expect(screen).toHavePathname(expectedPathname);
  });

  it('disables the purchase while offline', async () => {
    const services = await renderPaywall();

    await disconnectPhone(services);

    expect(screen.getByText('You’re offline. Connect to subscribe.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeDisabled();
  });
});

describe('without offers', () => {
  it('shows a spinner while they load', async () => {
    const { services } = await createSignedInPhone();
    services.billing.setDelayMs(5000);

    await renderApp(services, '/paywall');

    expect(screen.getByRole('progressbar', { name: 'Loading prices' })).toBeOnTheScreen();
  });

  it('loads them again on Retry', async () => {
    const { services } = await createSignedInPhone();
    jest.spyOn(services.billing, 'getPlans').mockRejectedValueOnce(new BillingError('failed'));
    await renderApp(services, '/paywall');

    await pressControl('Retry');

    expect(screen.getByRole('radio', { name: 'Monthly, $4.99 a month' })).toBeChecked();
  });

  it('says that the production build sells nothing, and shows no store control', async () => {
    const { services } = await createSignedInPhone();

    await renderApp({ ...services, billing: unavailableBilling }, '/paywall');

    expect(screen.getByText(/^Pro can’t be bought in this version/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Subscribe|Restore|Manage|Retry/ })).toBeNull();
  });
});

describe('on the pro plan', () => {
  it('shows the expiry as a local date, and no offer', async () => {
    await renderPaywall({ account: { plan: 'pro', planExpiresAt: '2027-03-01T23:00:00.000Z' } });

    expect(screen.getByText('Pro is active until 2 Mar 2027')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });

  it('shows a plan that does not expire', async () => {
    await renderPaywall({ account: { plan: 'pro' } });

    expect(screen.getByText('Pro is active with no end date')).toBeOnTheScreen();
  });

  it('shows the plan and its expiry when the quota is used up', async () => {
    await renderPaywall({ account: PRO_FOR_ONE_HOUR, query: '?reason=aiQuota' });

    expect(screen.getByText(/^That’s Pro’s daily limit/)).toBeOnTheScreen();
    expect(screen.getByText('Pro is active until 7 Jan 2027')).toBeOnTheScreen();
  });

  it('becomes free at the expiry on an offline phone that stays open', async () => {
    await disconnectPhone(await renderPaywall({ account: PRO_FOR_ONE_HOUR }));

    await advanceTime(HOUR_MS);

    expect(screen.getByLabelText(/^Free, Your plan/)).toBeOnTheScreen();
    expect(screen.getByText('Pro ended on 7 Jan 2027')).toBeOnTheScreen();
  });

  it('is free when an offline phone resumes after the expiry', async () => {
    await disconnectPhone(await renderPaywall({ account: PRO_FOR_ONE_HOUR }));
    jest.setSystemTime(new Date('2027-01-07T12:00:01.000Z'));

    await setAppState('active');

    expect(screen.getByLabelText(/^Free, Your plan/)).toBeOnTheScreen();
  });
});
