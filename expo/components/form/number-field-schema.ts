import { type NumberErrorCode, type NumberRange, parseNumber } from '@miska/core/input/number';
import { type ConvertibleUnit, convertFromMetric, convertToMetric } from '@miska/core/units/units';
import type { TFunction } from 'i18next';
import { z } from 'zod';

export function getNumberErrorText(
  t: TFunction,
  errorCode: NumberErrorCode,
  { min, max }: NumberRange,
): string {
  return t(`errors.number.${errorCode}`, { min, max });
}

/** Parses a field's text to a number in `range`. An issue's message is the text for the user. */
export function createNumberFieldSchema(
  t: TFunction,
  range: NumberRange,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const parsed = parseNumber(text, range);
    if (!parsed.isValid) {
      context.addIssue({ code: 'custom', message: getNumberErrorText(t, parsed.errorCode, range) });
      return z.NEVER;
    }
    return parsed.value;
  });
}

/** Parses text typed in `unit` to a metric value in `metricRange`. */
export function createQuantityFieldSchema(
  t: TFunction,
  metricRange: NumberRange,
  unit: ConvertibleUnit,
): z.ZodType<number, string> {
  const range = {
    min: Math.ceil(convertFromMetric(metricRange.min, unit)),
    max: Math.floor(convertFromMetric(metricRange.max, unit)),
  };
  return createNumberFieldSchema(t, range).transform((value) => convertToMetric(value, unit));
}

/** Parses `knownText` to `knownValue`, and any other text with `schema`. */
function addKnownText<Value, KnownValue>(
  schema: z.ZodType<Value, string>,
  knownText: string,
  knownValue: KnownValue,
): z.ZodType<Value | KnownValue, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === knownText) {
      return knownValue;
    }
    const result = schema.safeParse(text);
    if (!result.success) {
      result.error.issues.forEach(({ message }) => context.addIssue({ code: 'custom', message }));
      return z.NEVER;
    }
    return result.data;
  });
}

/** Parses an empty field to `emptyValue`. */
export function allowEmpty<EmptyValue extends number | null>(
  schema: z.ZodType<number, string>,
  emptyValue: EmptyValue,
): z.ZodType<number | EmptyValue, string> {
  return addKnownText(schema, '', emptyValue);
}

/**
 * Returns `storedValue` while the field holds `initialText`. That text is converted and rounded, so
 * parsing it would change a value that the user did not edit.
 */
export function preserveStoredValue<Value>(
  schema: z.ZodType<Value, string>,
  initialText: string,
  storedValue: Value,
): z.ZodType<Value, string> {
  return addKnownText(schema, initialText, storedValue);
}
