import { getDayRange } from '@miska/core/calendar/local-date';
import { fireEvent, screen } from '@testing-library/react-native';
import { delayEstimates, openLogMeal, photographMeal, typeMeal } from '@test/app/log-meal';
import { backend } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import {
  advanceTime,
  flushPendingWork,
  pressControl,
  renderApp,
  restartApp,
} from '@test/app/render-app';
import { buildProfile, TODAY, YESTERDAY } from '@test/fixtures/builders';

import { listDrafts, listSavedMeals } from '@/db/meals';
import { createProfile } from '@/db/profiles';
import { drafts } from '@/db/schema';

it('logs a typed meal to Today', async () => {
  await openLogMeal();

  await typeMeal();
  await pressControl('Estimate');
  await pressControl('Save');

  expect(screen.getByText('Boiled eggs, Toast')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Eaten 235 kcal/)).toBeOnTheScreen();
});

describe('on opening', () => {
  it('focuses the description', async () => {
    await openLogMeal();

    expect(screen.getByLabelText('What did you eat?')).toHaveProp('autoFocus', true);
  });

  it('names the profile and the day', async () => {
    await openLogMeal();

    expect(screen.getByText('Mum · Today')).toBeOnTheScreen();
  });

  it('shows the AI actions left', async () => {
    await openLogMeal({ account: { aiUsage: { periodStart: TODAY, used: 3, limit: 5 } } });

    expect(screen.getByText('2 AI actions left today')).toBeOnTheScreen();
  });

  it('selects the meal type from the time', async () => {
    await openLogMeal();

    expect(screen.getByRole('radio', { name: 'Lunch' })).toBeChecked();
  });

  it('selects the last used tab, also after a restart', async () => {
    const { services } = await openLogMeal();
    await pressControl('Voice', 'radio');

    await restartApp(services);
    await pressControl('Log meal');

    expect(screen.getByRole('radio', { name: 'Voice' })).toBeChecked();
  });
});

describe('the input', () => {
  it('cannot be estimated while it is blank', async () => {
    await openLogMeal();

    await typeMeal(' \n ');

    expect(screen.getByRole('button', { name: 'Estimate' })).toBeDisabled();
  });

  it('reports the limit of 500 characters', async () => {
    await openLogMeal();

    await typeMeal('a'.repeat(500));

    expect(screen.getByText(/^That’s the limit/)).toBeOnTheScreen();
  });

  it('keeps the text and the photo across tabs', async () => {
    await openLogMeal();
    await typeMeal('fried in butter');
    await photographMeal();

    await pressControl('Text', 'radio');

    expect(screen.getByLabelText('What did you eat?')).toHaveDisplayValue('fried in butter');
    expect(screen.getByText('Photo attached')).toBeOnTheScreen();
  });

  it('is not discarded by Back without a question', async () => {
    await openLogMeal();
    await typeMeal();

    await pressControl('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  it('has the meal type that the user chose', async () => {
    const { database } = await openLogMeal();
    await typeMeal();

    await pressControl('Snack', 'radio');
    await pressControl('Estimate');

    expect(listDrafts(database)).toMatchObject([{ type: 'snack' }]);
  });

  it('is stored and estimated once after a double tap', async () => {
    const { database } = await openLogMeal();
    await typeMeal();
    const button = screen.getByRole('button', { name: 'Estimate' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushPendingWork();

    expect(listDrafts(database)).toHaveLength(1);
    expect(backend.estimateRequests).toHaveLength(1);
  });

  it('is saved on yesterday while yesterday is selected', async () => {
    const { services, database, profile } = await createSignedInPhone();
    await renderApp(services);
    await pressControl(/^Wednesday/, 'radio');

    await pressControl('Log meal');
    await typeMeal();
    await pressControl('Estimate');
    await pressControl('Save');

    expect(listSavedMeals(database, profile.id, getDayRange(YESTERDAY))).toHaveLength(1);
  });

  it('stays with the profile that asked when the estimate arrives after a switch', async () => {
    const { services, database, profile } = await createSignedInPhone();
    createProfile(database, buildProfile({ name: 'Dad' }));
    await renderApp(services);
    await pressControl(/^Mum/, 'radio');
    await pressControl('Log meal');
    await typeMeal();
    delayEstimates(5000);
    await pressControl('Estimate');

    await pressControl('Back');
    await pressControl(/^Dad/, 'radio');
    await advanceTime(5000);

    expect(screen.queryByText('Boiled eggs, Toast')).not.toBeOnTheScreen();
    expect(listDrafts(database)).toMatchObject([{ profileId: profile.id, aiEstimated: true }]);
  });

  it('is estimated as soon as consent is given', async () => {
    await openLogMeal({ account: { aiConsentAt: null } });
    await typeMeal();
    await pressControl('Estimate');

    await pressControl('Allow');

    expect(screen.getByRole('heading', { name: 'Review estimate' })).toBeOnTheScreen();
  });
});

describe('manual entry', () => {
  it('opens with no input', async () => {
    const { database } = await openLogMeal();

    await pressControl('Enter manually');

    expect(screen.getByRole('heading', { name: 'Manual entry' })).toBeOnTheScreen();
    expect(database.orm.select().from(drafts).all()).toMatchObject([
      { data: { source: 'manual' } },
    ]);
  });

  it('carries the input', async () => {
    const { database } = await openLogMeal();
    await typeMeal(' borscht ');

    await pressControl('Enter manually');

    expect(screen.getByRole('heading', { name: 'Manual entry' })).toBeOnTheScreen();
    expect(listDrafts(database)).toMatchObject([{ source: 'text', inputText: 'borscht' }]);
  });

  it('carries the input after consent is declined', async () => {
    const { database } = await openLogMeal({ account: { aiConsentAt: null } });
    await typeMeal('borscht');
    await pressControl('Estimate');

    await pressControl('Decline');

    expect(listDrafts(database)).toMatchObject([{ inputText: 'borscht' }]);
  });

  it('follows a closed Paywall, with the input', async () => {
    const { database } = await openLogMeal({
      account: { aiUsage: { periodStart: TODAY, used: 5, limit: 5 } },
    });
    await typeMeal('borscht');
    await pressControl('Estimate');

    await pressControl('Close');

    expect(screen.getByRole('heading', { name: 'Manual entry' })).toBeOnTheScreen();
    expect(listDrafts(database)).toMatchObject([{ inputText: 'borscht' }]);
  });
});
