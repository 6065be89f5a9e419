import { convertFromFeetAndInches, convertToFeetAndInches } from '@miska/core/profiles/height';
import { HEIGHT_RANGE_CM } from '@miska/core/profiles/profile';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { allowEmpty, createNumberFieldSchema } from '@/components/form/number-field-schema';
import type { Formatter } from '@/i18n/formatter';

const FEET_RANGE = { min: 0, max: 8 };
/** A whole height may be typed in inches, as is usual for children. */
const INCHES_RANGE = { min: 0, max: 98 };

/** Only the fields of the user's unit system are shown. The others stay empty. */
export interface HeightTexts {
  cm: string;
  feet: string;
  inches: string;
}

const EMPTY_TEXTS: HeightTexts = { cm: '', feet: '', inches: '' };

export function formatHeightTexts(formatter: Formatter, heightCm: number | null): HeightTexts {
  if (heightCm === null) {
    return EMPTY_TEXTS;
  }
  if (formatter.getDisplayUnit('length') === 'cm') {
    return { ...EMPTY_TEXTS, cm: formatter.formatDecimal(heightCm) };
  }
  const { feet, inches } = convertToFeetAndInches(heightCm);
  return { ...EMPTY_TEXTS, feet: String(feet), inches: formatter.formatDecimal(inches) };
}

/** Parses the height fields to centimetres, or to `null` if they are empty. */
export function createHeightSchema(t: TFunction): z.ZodType<number | null, HeightTexts> {
  return z
    .object({
      cm: allowEmpty(createNumberFieldSchema(t, HEIGHT_RANGE_CM), null),
      feet: allowEmpty(createNumberFieldSchema(t, FEET_RANGE), null),
      inches: allowEmpty(createNumberFieldSchema(t, INCHES_RANGE), null),
    })
    .transform(({ cm, feet, inches }, context) => {
      if (feet === null && inches === null) {
        return cm;
      }
      const heightCm = convertFromFeetAndInches({ feet: feet ?? 0, inches: inches ?? 0 });
      if (heightCm < HEIGHT_RANGE_CM.min || heightCm > HEIGHT_RANGE_CM.max) {
        context.addIssue({
          code: 'custom',
          path: ['feet'],
          message: t('profiles.errors.heightRange'),
        });
      }
      return heightCm;
    });
}

export function createRequiredHeightSchema(t: TFunction): z.ZodType<number, HeightTexts> {
  return createHeightSchema(t).transform((heightCm, context) => {
    if (heightCm === null) {
      const message = t('errors.number.required');
      context.addIssue({ code: 'custom', path: ['cm'], message });
      context.addIssue({ code: 'custom', path: ['feet'], message });
      return z.NEVER;
    }
    return heightCm;
  });
}
