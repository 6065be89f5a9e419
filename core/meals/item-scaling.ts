import {
  type FieldValue,
  type ItemForm,
  NUMBER_FIELDS,
  NUTRIENT_FIELDS,
  type NutrientField,
  readAmount,
  resetBaseline,
} from './item-form';

/** Scales the nutrients from the baseline. Empty or invalid `grams` restore the baseline's. */
export function setItemGrams(item: ItemForm, grams: FieldValue): ItemForm {
  const { baseline } = item;
  const updatedItem = { ...item, grams };
  if (!baseline) {
    return updatedItem;
  }
  const ratio = (readAmount(updatedItem, 'grams') ?? baseline.grams) / baseline.grams;
  for (const field of NUTRIENT_FIELDS) {
    const baselineAmount = baseline[field];
    if (baselineAmount !== undefined) {
      updatedItem[field] = baselineAmount * ratio;
    }
  }
  return updatedItem;
}

export function setItemNutrient(item: ItemForm, field: NutrientField, text: string): ItemForm {
  return resetBaseline({ ...item, [field]: text });
}

/** The first typed weight becomes the baseline only once complete: "3" and "35" precede "350". */
export function commitItemGrams(item: ItemForm): ItemForm {
  const isFirstWeight = !item.baseline && readAmount(item, 'grams') !== undefined;
  return isFirstWeight ? resetBaseline(item) : item;
}

/** Sets a weight from the stepper or a chip. Neither blurs the field, so typed text is committed. */
export function selectItemGrams(item: ItemForm, grams: number): ItemForm {
  const isTyped = typeof item.grams === 'string';
  return setItemGrams(isTyped ? commitItemGrams(item) : item, grams);
}

/** Multiplies every amount by `ratio`. An empty field stays empty. */
export function scaleItemForm(item: ItemForm, ratio: number): ItemForm {
  if (item.baseline) {
    return setItemGrams(item, (readAmount(item, 'grams') ?? item.baseline.grams) * ratio);
  }
  const scaledItem = { ...item };
  for (const field of NUMBER_FIELDS) {
    const amount = readAmount(item, field);
    if (amount !== undefined) {
      scaledItem[field] = amount * ratio;
    }
  }
  return scaledItem;
}
