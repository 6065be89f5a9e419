import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import {
  ESTIMATED_DRAFT,
  getFocusedFieldProps,
  listStoredMeals,
  renderEditor,
} from '@test/app/meal-editor';
import { createSignedInPhone } from '@test/app/phone';
import { fillField, pressControl } from '@test/app/render-app';
import { buildFoodItem } from '@test/fixtures/builders';
import { Dimensions } from 'react-native';

const SMALL_WINDOW = { width: 320, height: 568, scale: 2, fontScale: 1 };
const SIX_ITEMS = [1, 2, 3, 4, 5, 6].map((number) => buildFoodItem({ name: `Food ${number}` }));

beforeEach(() => Dimensions.set({ window: SMALL_WINDOW }));

function findAncestorWithProp(element, propName) {
  return propName in element.props ? element : findAncestorWithProp(element.parent, propName);
}

it('keeps the field mounted while 1, 5 and 0 are typed', async () => {
  await renderEditor(await createSignedInPhone(), ESTIMATED_DRAFT);
  await pressControl(/^Boiled eggs, 100 g/);
  const field = screen.getByLabelText('Amount');
  await userEvent.clear(field);

  await userEvent.type(field, '150', { skipBlur: true });

  expect(field).toBeOnTheScreen();
  expect(field).toHaveDisplayValue('150');
});

it('scrolls the sixth item clear of a footer that stays above the keyboard', async () => {
  await renderEditor(await createSignedInPhone(), { ...ESTIMATED_DRAFT, items: SIX_ITEMS });
  await pressControl(/^Food 6,/);
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent(saveButton, 'layout', { nativeEvent: { layout: { height: 72 } } });

  const scrollView = findAncestorWithProp(screen.getByLabelText('Fat'), 'bottomOffset');
  expect(scrollView.props.bottomOffset).toBeGreaterThan(72);
  expect(within(scrollView).queryByRole('button', { name: 'Save' })).toBeNull();
  expect(findAncestorWithProp(saveButton, 'offset').props.offset).toEqual({ opened: 0 });
});

it('expands and focuses the first invalid field on Save', async () => {
  await renderEditor(await createSignedInPhone(), { ...ESTIMATED_DRAFT, items: SIX_ITEMS });
  await pressControl(/^Food 2,/);
  await fillField('Fat', 'ten');
  await pressControl(/^Food 6,/);
  await fillField('Amount', '0');

  await pressControl('Save');

  expect(getFocusedFieldProps()).toMatchObject({ 'aria-label': 'Fat', value: 'ten' });
  expect(screen.getByText(/^Use digits only/)).toBeOnTheScreen();
});

it('edits every field in Ukrainian at 320 points and 200% font size', async () => {
  Dimensions.set({ window: { ...SMALL_WINDOW, fontScale: 2 } });
  const phone = await createSignedInPhone({ preferences: { language: 'uk' } });
  await renderEditor(phone);

  await fillField('Назва', 'Борщ');
  await fillField('Вага', '350');
  await fillField('Калорії', '210');
  await fillField('Білки', '8,5');
  await fillField('Вуглеводи', '24');
  await fillField('Жири', '9');
  await pressControl('Зберегти');

  expect(listStoredMeals(phone)[0].items).toMatchObject([
    { name: 'Борщ', grams: 350, kcal: 210, proteinG: 8.5, carbsG: 24, fatG: 9 },
  ]);
});
