export const MACROS = ['proteinG', 'carbsG', 'fatG'] as const;
export type Macro = (typeof MACROS)[number];

export type Nutrients = Record<'kcal' | Macro, number>;

export function sumNutrients(items: readonly Nutrients[]): Nutrients {
  const totals: Nutrients = { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 };
  for (const item of items) {
    totals.kcal += item.kcal;
    totals.proteinG += item.proteinG;
    totals.carbsG += item.carbsG;
    totals.fatG += item.fatG;
  }
  return totals;
}
