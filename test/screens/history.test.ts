import { screen } from '@testing-library/react-native';
import { deleteRow } from '@test/app/delete-row';
import { createOfflinePhone } from '@test/app/offline-phone';
import { fillField, pressControl, renderApp } from '@test/app/render-app';
import { buildMeal, buildMealTime, buildProfile, buildWaterEntry } from '@test/fixtures/builders';

import { createMeal, findMeal } from '@/db/meals';
import { createProfile } from '@/db/profiles';
import { createWaterEntry } from '@/db/water-entries';

let phone;

beforeEach(async () => {
  phone = await createOfflinePhone();
});

function seedMeal(overrides) {
  return createMeal(phone.database, buildMeal(phone.profile.id, overrides));
}

function renderHistory() {
  return renderApp(phone.services, '/history');
}

function getDay(name) {
  return screen.getByRole('radio', { name });
}

describe('the calendar', () => {
  it('marks only the days with entries', async () => {
    seedMeal(buildMealTime('2027-01-05T19:00'));
    createWaterEntry(phone.database, buildWaterEntry(phone.profile.id));

    await renderHistory();

    expect(getDay(/ 5 January, 155 kcal$/)).toBeOnTheScreen();
    expect(getDay(/ 6 January, no entries$/)).toBeOnTheScreen();
    expect(getDay(/ 7 January, 250 ml of water$/)).toBeOnTheScreen();
  });

  it('offers no future date', async () => {
    await renderHistory();

    expect(getDay(/ 8 January/)).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  it('jumps to a far date', async () => {
    seedMeal(buildMealTime('2019-03-15T08:00'));
    await renderHistory();

    await pressControl('Go to a date');
    await fillField('Picked date', '2019-03-15');
    await pressControl('Done');

    expect(screen.getByText('March 2019')).toBeOnTheScreen();
    expect(screen.getByText('Boiled eggs')).toBeOnTheScreen();
  });

  it('returns from another month to today', async () => {
    await renderHistory();
    await pressControl('Previous month');

    await pressControl('Back to today');

    expect(getDay(/ 7 January/)).toBeChecked();
  });

  it('shares the selected day with Today', async () => {
    await renderApp(phone.services);

    await pressControl(/ 6 January/, 'radio');
    await pressControl('History');

    expect(getDay(/ 6 January, no entries/)).toBeChecked();
  });
});

describe('the list', () => {
  it('adds water to the selected day', async () => {
    await renderHistory();
    await pressControl(/ 6 January/, 'radio');

    await pressControl('Add water');
    await fillField('Amount', '330');
    await pressControl('Add');

    expect(getDay(/ 6 January, 330 ml of water/)).toBeOnTheScreen();
  });

  it('deletes water', async () => {
    createWaterEntry(phone.database, buildWaterEntry(phone.profile.id));
    await renderHistory();

    await deleteRow('Water, 13:00, 250 ml');

    expect(screen.getByText('Nothing logged on this day')).toBeOnTheScreen();
  });

  it('restores the items, photo and totals of a deleted meal on Undo', async () => {
    const { fileStorage } = phone.services;
    const photoUri = await fileStorage.importFile('account', 'file:///cache/eggs.jpg');
    const meal = seedMeal({ photoUri });
    await renderHistory();
    await deleteRow(/^Boiled eggs/);

    await pressControl('Undo');

    expect(findMeal(phone.database, meal.id)).toMatchObject({ items: meal.items, photoUri });
    expect(fileStorage.listPaths()).toEqual([photoUri]);
    expect(screen.getByText('155 / 2,000 kcal')).toBeOnTheScreen();
  });

  it('shows a meal at the date and time of the zone where it was eaten', async () => {
    // 00:30 in Tokyo is 17:30 on the previous day in Kyiv, the zone of the tests.
    seedMeal({
      eatenAt: '2027-01-06T15:30:00.000Z',
      localDate: '2027-01-07',
      utcOffsetMinutes: 540,
    });

    await renderHistory();

    expect(screen.getByRole('button', { name: /^Boiled eggs, 00:30/ })).toBeOnTheScreen();
  });

  it('shows no entry of another profile', async () => {
    // The profile that was created first is the active one.
    jest.advanceTimersByTime(1);
    const otherProfile = createProfile(phone.database, buildProfile({ name: 'Dad' }));
    createMeal(phone.database, buildMeal(otherProfile.id));
    createWaterEntry(phone.database, buildWaterEntry(otherProfile.id));

    await renderHistory();

    expect(getDay(/ 7 January, no entries/)).toBeOnTheScreen();
    expect(screen.getByText('Nothing logged on this day')).toBeOnTheScreen();
  });
});
