import type { Macro } from '@miska/core/meals/nutrients';
import type { TFunction } from 'i18next';

/** Returns the short form for a list row: "P13 C14 F11". */
export function formatMacros(
  t: TFunction,
  { proteinG, carbsG, fatG }: Record<Macro, number>,
): string {
  return t('meal.macroSummary', {
    protein: Math.round(proteinG),
    carbs: Math.round(carbsG),
    fat: Math.round(fatG),
  });
}
