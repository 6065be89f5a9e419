import type { MEAL_PORTIONS } from '@miska/core/meals/meal-portion';
import type { ReactNode } from 'react';

import { SegmentedControl } from '@/design-system/SegmentedControl';

type Portion = (typeof MEAL_PORTIONS)[number];

const PORTION_LABELS: Record<Portion, string> = { 0.5: '½', 0.75: '¾', 1: '1', 1.5: '1½', 2: '2' };

interface PortionControlProps {
  label: string;
  portions: readonly Portion[];
  value: number;
  onChange: (portion: number) => void;
}

export function PortionControl({
  label,
  portions,
  value,
  onChange,
}: PortionControlProps): ReactNode {
  return (
    <SegmentedControl
      label={label}
      options={portions.map((portion) => ({
        value: String(portion),
        label: PORTION_LABELS[portion],
      }))}
      value={String(value)}
      onChange={(portion) => onChange(Number(portion))}
    />
  );
}
