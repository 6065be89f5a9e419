import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import {
  ESTIMATED_DRAFT,
  expireDeletedFiles,
  listStoredMeals,
  renderEditor,
  storeFile,
} from '@test/app/meal-editor';
import { createSignedInPhone } from '@test/app/phone';
import { flushPendingWork, pressControl } from '@test/app/render-app';
import { buildFoodItem, buildProfile } from '@test/fixtures/builders';
import { ScrollView, View } from 'react-native';

import { createProfile } from '@/db/profiles';

let phone;
let dad;

beforeEach(async () => {
  phone = await createSignedInPhone({ account: { plan: 'pro' } });
  // A later `createdAt` keeps Mum the first profile, and so the active one.
  jest.advanceTimersByTime(1);
  dad = createProfile(phone.database, buildProfile({ name: 'Dad' }));
});

async function selectPortion(profileName, portionLabel) {
  const control = within(screen.getByLabelText(`Portion: ${profileName}`));
  await userEvent.press(control.getByRole('radio', { name: portionLabel }));
}

it('scales each meal by its own portion', async () => {
  await renderEditor(phone, ESTIMATED_DRAFT);
  await pressControl('Dad', 'checkbox');

  await selectPortion('Mum', '½');
  await selectPortion('Dad', '1½');
  await pressControl('Save');

  expect(listStoredMeals(phone)[0].items).toMatchObject([{ kcal: 77.5 }, { kcal: 40 }]);
  expect(listStoredMeals(phone, dad.id)[0].items).toMatchObject([{ kcal: 232.5 }, { kcal: 120 }]);
});

it('saves one meal for each profile when Save is pressed twice', async () => {
  await renderEditor(phone, ESTIMATED_DRAFT);
  await pressControl('Dad', 'checkbox');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushPendingWork();

  expect(listStoredMeals(phone)).toHaveLength(1);
  expect(listStoredMeals(phone, dad.id)).toHaveLength(1);
});

it('moves the meal when only another profile is selected', async () => {
  await renderEditor(phone, ESTIMATED_DRAFT);

  await pressControl('Dad', 'checkbox');
  await pressControl('Mum', 'checkbox');
  await pressControl('Save');

  expect(listStoredMeals(phone)).toEqual([]);
  expect(listStoredMeals(phone, dad.id)).toHaveLength(1);
});

describe('a portion that takes an item past its limit', () => {
  beforeEach(async () => {
    const items = [buildFoodItem({ name: 'Cake', grams: 1000, kcal: 4000 })];
    await renderEditor(phone, { ...ESTIMATED_DRAFT, items });
    await pressControl('Dad', 'checkbox');
    await selectPortion('Dad', '1½');
  });

  it('is rejected', async () => {
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^This portion makes “Cake”/);
    expect(listStoredMeals(phone)).toEqual([]);
  });

  it('is scrolled into view on Save', async () => {
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, 720));

    await pressControl('Save');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 720 });
  });
});

it('removes the other profiles’ meals too on Undo', async () => {
  await renderEditor(phone, ESTIMATED_DRAFT);
  await pressControl('Dad', 'checkbox');
  await pressControl('Save');

  await pressControl('Undo');

  expect(listStoredMeals(phone, dad.id)).toEqual([]);
});

describe('the shared photo', () => {
  let photoUri;

  async function deleteMealPermanently() {
    await pressControl(/^Boiled eggs, Toast, 13:00/);
    await pressControl('Delete meal');
    await expireDeletedFiles();
  }

  beforeEach(async () => {
    photoUri = await storeFile(phone, 'dinner.jpg');
    await renderEditor(phone, { ...ESTIMATED_DRAFT, photoUri });
    await pressControl('Dad', 'checkbox');
    await pressControl('Save');
  });

  it('stays with the other meal when one is deleted', async () => {
    await deleteMealPermanently();

    expect(listStoredMeals(phone)).toEqual([]);
    expect(listStoredMeals(phone, dad.id)).toMatchObject([{ photoUri }]);
    expect(phone.services.fileStorage.listPaths()).toEqual([photoUri]);
  });

  it('is deleted once no meal uses it', async () => {
    await deleteMealPermanently();
    await pressControl('Dad', 'radio');

    await deleteMealPermanently();

    expect(phone.services.fileStorage.listPaths()).toEqual([]);
  });
});
