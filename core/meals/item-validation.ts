import { type NumberErrorCode, parseNumber } from '../input/number';
import { cleanText, countCharacters } from '../input/text';
import { ITEM_RANGES, MAX_ITEM_NAME_LENGTH } from './food-item';
import { type ItemField, type ItemForm, NUMBER_FIELDS, type NumberField } from './item-form';

export function isWithinItemRange(field: NumberField, amount: number): boolean {
  return amount >= ITEM_RANGES[field].min && amount <= ITEM_RANGES[field].max;
}

export function isItemNameTooLong(item: ItemForm): boolean {
  return countCharacters(cleanText(item.name)) > MAX_ITEM_NAME_LENGTH;
}

/** Only `kcal` is required. */
export function findAmountError(item: ItemForm, field: NumberField): NumberErrorCode | undefined {
  const value = item[field];
  if (typeof value === 'number') {
    return isWithinItemRange(field, value) ? undefined : 'outOfRange';
  }
  const parsed = parseNumber(value, ITEM_RANGES[field]);
  if (parsed.isValid || (parsed.errorCode === 'required' && field !== 'kcal')) {
    return undefined;
  }
  return parsed.errorCode;
}

export function findInvalidField(item: ItemForm): ItemField | undefined {
  if (isItemNameTooLong(item)) {
    return 'name';
  }
  return NUMBER_FIELDS.find((field) => findAmountError(item, field));
}
