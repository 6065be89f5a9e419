import { z } from 'zod';

export interface NumberRange {
  min: number;
  max: number;
}

export type NumberErrorCode = 'required' | 'notANumber' | 'ambiguous' | 'outOfRange';

type ParsedNumber =
  { isValid: true; value: number } | { isValid: false; errorCode: NumberErrorCode };

const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_BY_SPACES = /^\d{1,3}(\s\d{3})+([.,]\d*)?$/;
const GROUPED_BY_COMMAS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const GROUPED_BY_POINTS = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Lists every number that `text` can denote: "1,500" is both 1.5 and 1500. */
function listInterpretations(text: string): number[] {
  const values: number[] = [];
  if (DECIMAL.test(text)) {
    values.push(parseDecimal(text));
  }
  if (GROUPED_BY_SPACES.test(text)) {
    values.push(parseDecimal(text.replace(/\s/g, '')));
  }
  if (GROUPED_BY_COMMAS.test(text)) {
    values.push(parseDecimal(text.replaceAll(',', '')));
  }
  if (GROUPED_BY_POINTS.test(text)) {
    values.push(parseDecimal(text.replaceAll('.', '')));
  }
  return values;
}

/** Parses a typed number with a decimal comma or point and optional digit grouping. */
export function parseNumber(text: string, range: NumberRange): ParsedNumber {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return { isValid: false, errorCode: 'required' };
  }
  const [value, alternativeValue] = listInterpretations(trimmedText);
  if (value === undefined) {
    return { isValid: false, errorCode: 'notANumber' };
  }
  if (alternativeValue !== undefined) {
    return { isValid: false, errorCode: 'ambiguous' };
  }
  if (value < range.min || value > range.max) {
    return { isValid: false, errorCode: 'outOfRange' };
  }
  return { isValid: true, value };
}

export function createNumberSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}
