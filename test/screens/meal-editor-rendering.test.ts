import { fireEvent, screen } from '@testing-library/react-native';
import { ESTIMATED_DRAFT, renderEditor } from '@test/app/meal-editor';
import { createSignedInPhone } from '@test/app/phone';
import { flushPendingWork, pressControl } from '@test/app/render-app';
import { buildFoodItem } from '@test/fixtures/builders';

import * as textModule from '@/design-system/Text';

const TWENTY_ITEMS = Array.from({ length: 20 }, (_, index) =>
  buildFoodItem({ name: `Food ${index + 1}` }),
);

const SUMMARY_TEXTS = ['Food 7', '10\u00a0g · P1 C0 F1', '16\u00a0kcal'];
const FIELD_TEXTS = ['Name', 'Calories', 'Amount', 'Protein', 'Carbs', 'Fat', 'kcal', 'g'];
const BUTTON_TEXTS = ['50 g', '100 g', '150 g', '200 g', 'Delete item'];
const TOTALS_TEXTS = ['Total weight', '2,961\u00a0kcal', 'P248 C19 F210'];

// Every row, section and screen renders a Text, so the rendered texts identify what re-rendered.
it.each([
  ['a draft', ESTIMATED_DRAFT],
  ['a saved meal', {}],
])('re-renders only the edited row and the totals on a keystroke in %s', async (_kind, meal) => {
  const textSpy = jest.spyOn(textModule, 'Text');
  await renderEditor(await createSignedInPhone(), { ...meal, items: TWENTY_ITEMS });
  await pressControl(/^Food 7,/);
  textSpy.mockClear();

  fireEvent.changeText(screen.getByLabelText('Amount'), '10');
  await flushPendingWork();

  const renderedTexts = textSpy.mock.calls.map(([props]) => props.children);
  expect(new Set(renderedTexts)).toEqual(
    new Set([...SUMMARY_TEXTS, ...FIELD_TEXTS, ...BUTTON_TEXTS, ...TOTALS_TEXTS]),
  );
});
