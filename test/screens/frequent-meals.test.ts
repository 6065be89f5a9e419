import { getDayRange } from '@miska/core/calendar/local-date';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { overrideNextEstimate, typeMeal } from '@test/app/log-meal';
import { backend, createErrorResponse } from '@test/app/mock-backend';
import { createSignedInPhone } from '@test/app/phone';
import { flushPendingWork, pressControl, renderApp, setAppState } from '@test/app/render-app';
import {
  buildFoodItem,
  buildMeal,
  buildMealTime,
  buildProfile,
  TODAY,
  YESTERDAY,
} from '@test/fixtures/builders';

import { createMeal, listDrafts, listSavedMeals } from '@/db/meals';
import { createProfile } from '@/db/profiles';

const SOUP = { name: 'Soup', at: '2027-01-04T13:00' };
const SALAD = { name: 'Salad', at: '2027-01-05T13:00' };

async function renderWithMeals(pastMeals) {
  const phone = await createSignedInPhone();
  createProfile(phone.database, buildProfile({ name: 'Dad' }));
  for (const { name, at, type = 'lunch' } of pastMeals) {
    const overrides = { ...buildMealTime(at), type, items: [buildFoodItem({ name })] };
    createMeal(phone.database, buildMeal(phone.profile.id, overrides));
  }
  await renderApp(phone.services);
  await pressControl(/^Mum/, 'radio');
  return phone;
}

function listOfferedMeals() {
  const buttons = screen.queryAllByRole('button', { name: /^Repeat / });
  return buttons.map((button) => button.props.accessibilityLabel.match(/^Repeat (.+),/)[1]);
}

function listMealsOn({ database, profile }, date) {
  return listSavedMeals(database, profile.id, getDayRange(date));
}

describe('the chips on Today', () => {
  it('log a copy while offline', async () => {
    const { services } = await renderWithMeals([SOUP]);
    backend.isReachable = false;
    act(() => services.networkMonitor.setConnected(false));

    await pressControl('Repeat Soup, 155 kcal');

    expect(screen.getByLabelText(/^Eaten 155 kcal/)).toBeOnTheScreen();
  });

  it('offer Undo', async () => {
    await renderWithMeals([SOUP]);
    await pressControl(/^Repeat Soup/);

    await pressControl('Undo');

    expect(screen.getByLabelText(/^Eaten 0 kcal/)).toBeOnTheScreen();
  });

  it('log to the selected day', async () => {
    const phone = await renderWithMeals([SOUP]);
    await pressControl(/^Wednesday/, 'radio');

    await pressControl(/^Repeat Soup/);

    expect(listMealsOn(phone, YESTERDAY)).toHaveLength(1);
  });

  it('log once on a double tap', async () => {
    const phone = await renderWithMeals([SOUP]);
    const chip = screen.getByRole('button', { name: /^Repeat Soup/ });

    fireEvent.press(chip);
    fireEvent.press(chip);
    await flushPendingWork();

    expect(listMealsOn(phone, TODAY)).toHaveLength(1);
  });

  it('log once if a slow render delays the second tap of a double tap', async () => {
    const phone = await renderWithMeals([SOUP]);
    const chip = screen.getByRole('button', { name: /^Repeat Soup/ });

    fireEvent.press(chip);
    // A blocked JS thread: the clock advances and no timer runs.
    const nowSpy = jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 1000);
    fireEvent.press(chip);
    nowSpy.mockRestore();
    await flushPendingWork();

    expect(listMealsOn(phone, TODAY)).toHaveLength(1);
  });

  it('keep their order after a tap', async () => {
    await renderWithMeals([SOUP, SALAD]);

    await pressControl(/^Repeat Soup/);

    expect(listOfferedMeals()).toEqual(['Salad', 'Soup']);
  });

  it('are ranked again when the user returns to Today', async () => {
    await renderWithMeals([SOUP, SALAD]);
    await pressControl(/^Repeat Soup/);

    await pressControl('Log meal');
    await pressControl('Back');

    expect(listOfferedMeals()).toEqual(['Soup', 'Salad']);
  });

  it('put dinner first when the app is resumed in the evening', async () => {
    await renderWithMeals([SALAD, { name: 'Stew', at: '2027-01-03T19:00', type: 'dinner' }]);

    jest.setSystemTime(new Date('2027-01-07T19:00'));
    await setAppState('active');

    expect(listOfferedMeals()).toEqual(['Stew', 'Salad']);
  });

  it('cover the last 30 days', async () => {
    await renderWithMeals([
      { name: 'Stew', at: '2026-12-08T13:00' },
      { name: 'Soup', at: '2026-12-09T13:00' },
    ]);

    expect(listOfferedMeals()).toEqual(['Soup']);
  });

  it('show nothing of another profile', async () => {
    await renderWithMeals([SOUP]);
    await pressControl(/^Repeat Soup/);

    await pressControl(/^Dad/, 'radio');

    expect(listOfferedMeals()).toEqual([]);
  });
});

describe('the suggestions on Log Meal', () => {
  async function searchMeals(pastMeals, query) {
    const phone = await renderWithMeals(pastMeals);
    await pressControl('Log meal');
    await typeMeal(query);
    return phone;
  }

  it('match Cyrillic in any letter case and with any apostrophe', async () => {
    await searchMeals([SOUP, { name: 'М’ясо', at: '2027-01-03T13:00' }], "м'ЯС");

    expect(listOfferedMeals()).toEqual(['М’ясо']);
  });

  it('cover the last 90 days', async () => {
    const pastMeals = [
      { name: 'Pea soup', at: '2026-10-09T13:00' },
      { name: 'Fish soup', at: '2026-10-10T13:00' },
    ];

    await searchMeals(pastMeals, 'soup');

    expect(listOfferedMeals()).toEqual(['Fish soup']);
  });

  it('log a copy as the chosen meal type, with no AI action', async () => {
    const phone = await searchMeals([SOUP], 'so');
    await pressControl('Dinner', 'radio');

    await pressControl(/^Repeat Soup/);

    expect(listMealsOn(phone, TODAY)).toMatchObject([
      { type: 'dinner', items: [{ name: 'Soup' }] },
    ]);
    expect(backend.estimateRequests).toEqual([]);
  });

  it('return to Today and offer Undo', async () => {
    await searchMeals([SOUP], 'so');
    await pressControl(/^Repeat Soup/);

    await pressControl('Undo');

    expect(screen.getByLabelText(/^Eaten 0 kcal/)).toBeOnTheScreen();
  });

  it('replace the draft of a failed estimate', async () => {
    const { database } = await searchMeals([SOUP], 'soup');
    overrideNextEstimate(createErrorResponse(502, 'llm_failed'));
    await pressControl('Estimate');

    await pressControl(/^Repeat Soup/);

    expect(listDrafts(database)).toEqual([]);
  });
});
