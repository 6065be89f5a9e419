import { fireEvent, screen } from '@testing-library/react-native';
import { API_URL, backend, createErrorResponse, mockServer } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import { advanceTime, flushPendingWork, pressControl, renderApp } from '@test/app/render-app';
import { http } from 'msw';

const BUTTON_LABELS = ['Subscribe for $4.99 a month', 'Restore purchases', 'Manage subscription'];

async function renderPaywall({ account, query = '' } = {}) {
  const { services } = await createSignedInPhone({ account });
  await renderApp(services, `/paywall${query}`);
  return services.billing;
}

function getCurrentPlanCard() {
  return screen.getByLabelText(/Your plan/);
}

describe('a purchase', () => {
  it('activates the selected offer', async () => {
    await renderPaywall();
    await pressControl(/^Yearly/, 'radio');

    await pressControl('Subscribe for $39.99 a year');

    expect(getCurrentPlanCard()).toHaveAccessibleName(/^Pro/);
    expect(screen.getByText('Pro is active until 7 Jan 2028')).toBeOnTheScreen();
  });

  it('removes the limit from the heading', async () => {
    await renderPaywall({ query: '?reason=aiQuota' });

    await pressControl(/^Subscribe/);

    expect(screen.getByRole('heading', { name: 'You’re on Pro' })).toBeOnTheScreen();
  });

  it('runs once on a double tap', async () => {
    const purchase = jest.spyOn(await renderPaywall(), 'purchase');
    const button = screen.getByRole('button', { name: /^Subscribe/ });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushPendingWork();

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('completes after the Paywall has closed', async () => {
    const billing = await renderPaywall();
    billing.setDelayMs(5000);
    await pressControl(/^Subscribe/);
    await pressControl('Close');

    await advanceTime(5000);
    await flushPendingWork();

    expect(backend.account.plan).toBe('pro');
    expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen();
  });

  it.each([
    ['cancel', 'Cancelled. Your plan is unchanged.'],
    ['failure', 'The store couldn’t complete that. Your plan is unchanged.'],
  ])('leaves the plan unchanged on %s', async (outcome, expectedToast) => {
    const billing = await renderPaywall();
    billing.setOutcome(outcome);

    await pressControl(/^Subscribe/);

    expect(screen.getByText(expectedToast)).toBeOnTheScreen();
    expect(getCurrentPlanCard()).toHaveAccessibleName(/^Free/);
  });

  it('leaves the plan unchanged if the server rejects the receipt', async () => {
    await renderPaywall();
    mockServer.use(
      http.post(`${API_URL}/account/plan`, () => createErrorResponse(400, 'invalid_receipt')),
    );

    await pressControl(/^Subscribe/);

    expect(screen.getByText(/^We couldn’t confirm the purchase/)).toBeOnTheScreen();
    expect(getCurrentPlanCard()).toHaveAccessibleName(/^Free/);
  });
});

describe('a purchase whose receipt was not delivered', () => {
  beforeEach(async () => {
    await renderPaywall();
    backend.isReachable = false;
    await pressControl(/^Subscribe/);
  });

  it('leaves the plan unchanged and points to Restore', () => {
    expect(getCurrentPlanCard()).toHaveAccessibleName(/^Free/);
    expect(screen.getByText(/Restore will complete it/)).toBeOnTheScreen();
  });

  it('offers no second purchase', () => {
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });

  it('completes on Restore', async () => {
    backend.isReachable = true;

    await pressControl('Restore to finish');

    expect(getCurrentPlanCard()).toHaveAccessibleName(/^Pro/);
  });
});

describe('Restore', () => {
  it('says that there is nothing to restore', async () => {
    await renderPaywall();

    await pressControl('Restore purchases');

    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
  });

  it('does not replace an active plan with an expired subscription', async () => {
    const billing = await renderPaywall({ account: { plan: 'pro' } });
    billing.grantPro(new Date('2026-12-01T00:00:00Z'));

    await pressControl('Restore purchases');

    expect(getCurrentPlanCard()).toHaveAccessibleName(/^Pro/);
  });
});

it('applies a change that was made in Manage', async () => {
  const billing = await renderPaywall({
    account: { plan: 'pro', planExpiresAt: '2027-02-01T10:00:00.000Z' },
  });
  billing.grantPro(new Date('2028-02-01T10:00:00Z'));

  await pressControl('Manage subscription');

  expect(screen.getByText('Pro is active until 1 Feb 2028')).toBeOnTheScreen();
});

it.each(BUTTON_LABELS)('disables every store button while "%s" runs', async (label) => {
  const billing = await renderPaywall();
  billing.setDelayMs(5000);

  await pressControl(label);

  expect(screen.getByRole('button', { busy: true })).toHaveAccessibleName(label);
  for (const name of BUTTON_LABELS) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});
