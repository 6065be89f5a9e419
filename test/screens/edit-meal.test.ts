import { screen } from '@testing-library/react-native';
import { listStoredMeals, pullMealChange, renderEditor } from '@test/app/meal-editor';
import { createSignedInPhone } from '@test/app/phone';
import { fillField, pressControl } from '@test/app/render-app';
import { buildFoodItem } from '@test/fixtures/builders';

/** 6 January at 21:30 in New York is 7 January in Kyiv, the tests' time zone. */
const NEW_YORK_TIME = {
  eatenAt: '2027-01-07T02:30:42.000Z',
  localDate: '2027-01-06',
  utcOffsetMinutes: -300,
};

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

async function saveAndReopen() {
  await pressControl('Save');
  await pressControl(/^Boiled eggs, 13:00/);
  await pressControl('Edit');
}

it('does not apply scaling twice when a meal is reopened', async () => {
  await renderEditor(phone);
  await fillField('Amount', '150');

  await saveAndReopen();
  await pressControl('Snack', 'radio');
  await pressControl('Save');

  expect(listStoredMeals(phone)).toMatchObject([
    { type: 'snack', items: [{ grams: 150, kcal: 232.5 }] },
  ]);
});

it('does not drift through a saved weight of 1 g', async () => {
  await renderEditor(phone);
  await fillField('Amount', '1');
  await saveAndReopen();

  await fillField('Amount', '100');
  await pressControl('Save');

  expect(listStoredMeals(phone)[0].items).toMatchObject([
    { grams: 100, kcal: 155, proteinG: 13, carbsG: 1, fatG: 11 },
  ]);
});

it('has four items after one is added to three', async () => {
  const items = ['Soup', 'Bread', 'Salad'].map((name) => buildFoodItem({ name }));
  await renderEditor(phone, { items });

  await pressControl('Add item');
  await fillField('Name', 'Tea');
  await fillField('Calories', '30');
  await pressControl('Save');

  expect(listStoredMeals(phone)).toMatchObject([
    { items: [{ name: 'Soup' }, { name: 'Bread' }, { name: 'Salad' }, { name: 'Tea' }] },
  ]);
});

it('asks before it leaves with changes, and stores none', async () => {
  const meal = await renderEditor(phone);
  await fillField('Amount', '150');

  await pressControl('Back');
  await pressControl('Leave');

  expect(screen.getByLabelText(/^Eaten 155 kcal/)).toBeOnTheScreen();
  expect(listStoredMeals(phone)).toEqual([meal]);
});

it('leaves an unchanged meal without a question', async () => {
  await renderEditor(phone);

  await pressControl('Back');

  expect(screen.getByLabelText(/^Eaten 155 kcal/)).toBeOnTheScreen();
});

describe('a meal from another time zone', () => {
  it('shows the date and time at which it was eaten', async () => {
    await renderEditor(phone, NEW_YORK_TIME);

    expect(screen.getByRole('button', { name: 'Date, Yesterday' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Time, 21:30' })).toBeOnTheScreen();
  });

  it('keeps its instant and offset when an item changes', async () => {
    await renderEditor(phone, NEW_YORK_TIME);

    await fillField('Amount', '150');
    await pressControl('Save');

    expect(listStoredMeals(phone)).toMatchObject([{ ...NEW_YORK_TIME, items: [{ grams: 150 }] }]);
  });

  it('takes a picked time as the time in that zone', async () => {
    await renderEditor(phone, NEW_YORK_TIME);

    await pressControl('Time, 21:30');
    await fillField('Picked time', '20:00');
    await pressControl('Done');
    await pressControl('Save');

    expect(listStoredMeals(phone)).toMatchObject([
      { ...NEW_YORK_TIME, eatenAt: '2027-01-07T01:00:00.000Z' },
    ]);
  });
});

describe('a sync while the editor is open', () => {
  it('shows that the meal was deleted', async () => {
    const meal = await renderEditor(phone);
    await fillField('Amount', '150');

    await pullMealChange(meal, null);
    expect(screen.getByText('This meal is no longer here')).toBeOnTheScreen();
    await pressControl('Go to Today');

    expect(screen.getByText('No meals yet')).toBeOnTheScreen();
  });

  it('does not replace typed text', async () => {
    const meal = await renderEditor(phone);
    await fillField('Amount', '150');

    await pullMealChange(meal, { type: 'dinner' });

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('150');
  });

  it('is not overridden by saving an untouched form', async () => {
    const meal = await renderEditor(phone);
    await pullMealChange(meal, { type: 'dinner' });

    await pressControl('Save');

    expect(listStoredMeals(phone)[0].type).toBe('dinner');
  });
});
