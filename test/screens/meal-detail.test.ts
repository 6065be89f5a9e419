import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  expireDeletedFiles,
  listStoredMeals,
  pullMealChange,
  storeFile,
} from '@test/app/meal-editor';
import { createSignedInPhone } from '@test/app/phone';
import {
  advanceTime,
  fillField,
  flushPendingWork,
  pressControl,
  renderApp,
} from '@test/app/render-app';
import { buildFoodItem, buildMeal, buildMealTime, buildProfile } from '@test/fixtures/builders';
import { TOAST } from '@test/fixtures/meal-form';

import { createMeal } from '@/db/meals';
import { createProfile } from '@/db/profiles';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

async function renderDetail(overrides) {
  const newMeal = buildMeal(phone.profile.id, { items: [buildFoodItem(), TOAST], ...overrides });
  const meal = createMeal(phone.database, newMeal);
  await renderApp(phone.services, `/meals/${meal.id}`);
  return meal;
}

it('shows the photo, the items and the total', async () => {
  await renderDetail({ photoUri: await storeFile(phone, 'lunch.jpg') });

  expect(screen.getByLabelText('Meal photo')).toBeOnTheScreen();
  expect(screen.getByText('Toast')).toBeOnTheScreen();
  expect(screen.getByText('30 g · P3 C15 F1')).toBeOnTheScreen();
  expect(screen.getByLabelText('235 kcal')).toBeOnTheScreen();
});

it('changes the type', async () => {
  await renderDetail();

  await pressControl('Snack', 'radio');

  expect(listStoredMeals(phone)[0].type).toBe('snack');
});

it('renames an unnamed item after the new type', async () => {
  await renderDetail({
    items: [buildFoodItem({ name: 'Lunch', defaultedFields: ['name'] }), TOAST],
  });

  await pressControl('Snack', 'radio');

  expect(listStoredMeals(phone)[0].items).toMatchObject([{ name: 'Snack' }, { name: 'Toast' }]);
});

it('moves the meal to another day at the same time', async () => {
  await renderDetail();

  await pressControl('Date, Today');
  await fillField('Picked date', '2027-01-05');
  await pressControl('Done');

  expect(listStoredMeals(phone)).toMatchObject([
    { localDate: '2027-01-05', eatenAt: '2027-01-05T11:00:00.000Z' },
  ]);
});

it('moves the meal to another profile', async () => {
  const dad = createProfile(phone.database, buildProfile({ name: 'Dad' }));
  const meal = await renderDetail();

  await pressControl('Dad', 'radio');

  expect(listStoredMeals(phone)).toEqual([]);
  expect(listStoredMeals(phone, dad.id)).toEqual([{ ...meal, profileId: dad.id }]);
});

it('logs a past meal again to today', async () => {
  await renderDetail(buildMealTime('2027-01-03T19:00'));

  await pressControl('Log again');

  expect(listStoredMeals(phone)).toMatchObject([
    { localDate: '2027-01-03' },
    { localDate: '2027-01-07' },
  ]);
  expect(screen.getByLabelText(/^Eaten 235 kcal/)).toBeOnTheScreen();
});

describe('after Save in the editor', () => {
  beforeEach(async () => {
    await renderDetail();
    await pressControl('Edit');
    await pressControl('½', 'radio');
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    await advanceTime();
  });

  it('ignores the second tap of a double tap on Log again', async () => {
    await pressControl('Log again');

    expect(listStoredMeals(phone)).toHaveLength(1);
  });

  it('ignores the second tap of a double tap on Edit', async () => {
    await pressControl('Edit');

    expect(screen.queryByText('Edit meal')).not.toBeOnTheScreen();
  });

  it('accepts a later tap on Edit', async () => {
    await advanceTime(1000);

    await pressControl('Edit');

    expect(screen.getByText('Edit meal')).toBeOnTheScreen();
  });
});

it('logs one copy when Log again is pressed twice', async () => {
  await renderDetail();
  const button = screen.getByRole('button', { name: 'Log again' });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushPendingWork();

  expect(listStoredMeals(phone)).toHaveLength(2);
});

it('restores the items, the photo and the totals of a deleted meal on Undo', async () => {
  const meal = await renderDetail({ photoUri: await storeFile(phone, 'lunch.jpg') });
  await pressControl('Delete meal');
  expect(screen.getByLabelText(/^Eaten 0 kcal/)).toBeOnTheScreen();

  await pressControl('Undo');
  await expireDeletedFiles();

  expect(listStoredMeals(phone)).toEqual([meal]);
  expect(phone.services.fileStorage.listPaths()).toEqual([meal.photoUri]);
  expect(screen.getByLabelText(/^Eaten 235 kcal/)).toBeOnTheScreen();
});

it('says that the photo file is missing', async () => {
  await renderDetail({ photoUri: 'missing.jpg' });

  fireEvent(screen.getByLabelText('Meal photo'), 'error', { nativeEvent: { error: 'Not found' } });

  expect(screen.getByText('The photo is no longer on this phone.')).toBeOnTheScreen();
});

it('says that another phone has deleted the meal', async () => {
  const meal = await renderDetail();

  await pullMealChange(meal, null);

  expect(screen.getByText('This meal is no longer here')).toBeOnTheScreen();
});
