import { screen } from '@testing-library/react-native';
import { ESTIMATED_DRAFT, listStoredMeals, renderEditor, storeFile } from '@test/app/meal-editor';
import { createSignedInPhone } from '@test/app/phone';
import { fillField, pressControl, restartApp } from '@test/app/render-app';

import { findMeal } from '@/db/meals';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

async function editEggs(label, text) {
  await pressControl(/^Boiled eggs, 100 g/);
  await fillField(label, text);
}

it('warns that AI can be wrong', async () => {
  await renderEditor(phone, ESTIMATED_DRAFT);

  expect(screen.getByRole('heading', { name: 'Review estimate' })).toBeOnTheScreen();
  expect(screen.getByText(/^AI can be wrong/)).toBeOnTheScreen();
});

describe('amounts', () => {
  it.each([
    ['Increase amount', 'button', '170.5'],
    ['Decrease amount', 'button', '139.5'],
    ['200 g', 'radio', '310'],
  ])('scales an item with "%s"', async (name, role, expectedKcalText) => {
    await renderEditor(phone, ESTIMATED_DRAFT);
    await pressControl(/^Boiled eggs, 100 g/);

    await pressControl(name, role);

    expect(screen.getByLabelText('Calories')).toHaveDisplayValue(expectedKcalText);
  });

  it('scales every item with the whole-meal portion', async () => {
    await renderEditor(phone, ESTIMATED_DRAFT);

    await pressControl('¾', 'radio');
    await pressControl('Save');

    expect(listStoredMeals(phone)[0].items).toMatchObject([
      { grams: 75, kcal: 116.25 },
      { grams: 22.5, kcal: 60 },
    ]);
  });

  it('scales every item to a typed total weight', async () => {
    await renderEditor(phone, ESTIMATED_DRAFT);

    await fillField('Total weight', '260');

    expect(screen.getByLabelText(/^Total 470 kcal/)).toBeOnTheScreen();
  });

  it('shows no error for the first digit of a total weight', async () => {
    await renderEditor(phone, ESTIMATED_DRAFT);

    await fillField('Total weight', '2');

    expect(screen.queryByText(/^A value needs correcting/)).toBeNull();
  });

  it('rejects a scaled value past its limit', async () => {
    await renderEditor(phone, ESTIMATED_DRAFT);
    await editEggs('Amount', '4000');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 0 to 5000');
    expect(screen.getByLabelText('Calories')).toHaveDisplayValue('6200');
    expect(listStoredMeals(phone)).toEqual([]);
  });

  it('saves an implausible value unchanged after a hint', async () => {
    await renderEditor(phone, ESTIMATED_DRAFT);
    await editEggs('Calories', '1550');
    expect(screen.getByText(/too many calories for this weight/)).toBeOnTheScreen();

    await pressControl('Save');

    expect(listStoredMeals(phone)[0].items[0].kcal).toBe(1550);
  });
});

describe('a deleted item', () => {
  beforeEach(async () => {
    await renderEditor(phone, ESTIMATED_DRAFT);
    await pressControl(/^Boiled eggs, 100 g/);
    await pressControl('Delete item');
  });

  it('is subtracted from the total', () => {
    expect(screen.getByLabelText(/^Total 80 kcal/)).toBeOnTheScreen();
  });

  it('offers no Undo after the editor has closed', async () => {
    await pressControl('Back');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('returns to its index on Undo', async () => {
    await pressControl('Undo');
    await pressControl('Save');

    expect(listStoredMeals(phone)[0].items).toMatchObject([
      { name: 'Boiled eggs' },
      { name: 'Toast' },
    ]);
  });
});

describe('Save', () => {
  it('keeps the edits after a failed write, and can be retried', async () => {
    await renderEditor(phone, ESTIMATED_DRAFT);
    await editEggs('Amount', '200');
    phone.services.databaseStorage.setWritesFailing(true);
    await pressControl('Save');
    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();

    phone.services.databaseStorage.setWritesFailing(false);
    await pressControl('Save');

    expect(screen.getByLabelText(/^Eaten 390 kcal/)).toBeOnTheScreen();
  });

  it('turns the meal back into a draft on Undo', async () => {
    await renderEditor(phone, ESTIMATED_DRAFT);
    await pressControl('Save');

    await pressControl('Undo');

    expect(screen.getByLabelText(/^Eaten 0 kcal/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '1 meal to review' })).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  it.each([
    ['Back', () => pressControl('Back')],
    ['termination', () => restartApp(phone.services)],
  ])('keeps its edits after %s', async (_event, closeEditor) => {
    await renderEditor(phone, ESTIMATED_DRAFT);
    await editEggs('Amount', '200');

    await closeEditor();
    await pressControl(/^Boiled eggs, Toast/);

    expect(screen.getByLabelText(/^Total 390 kcal/)).toBeOnTheScreen();
  });

  it('reports an edit that cannot be stored', async () => {
    await renderEditor(phone, ESTIMATED_DRAFT);
    phone.services.databaseStorage.setWritesFailing(true);

    await editEggs('Amount', '200');

    expect(screen.getByText(/^Your edits aren’t being stored/)).toBeOnTheScreen();
  });

  it('is deleted with its files on Discard', async () => {
    const photoUri = await storeFile(phone, 'photo.jpg');
    const recordingUri = await storeFile(phone, 'voice.m4a');
    const draft = await renderEditor(phone, { ...ESTIMATED_DRAFT, photoUri, recordingUri });

    await pressControl('Discard');
    await pressControl('Discard meal');

    expect(screen.getByText('No meals yet')).toBeOnTheScreen();
    expect(findMeal(phone.database, draft.id)).toBeNull();
    expect(phone.services.fileStorage.listPaths()).toEqual([]);
  });
});
