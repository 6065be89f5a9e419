import { languageSchema } from '@miska/core/language';
import { unitSystemSchema } from '@miska/core/units/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/design-system/Card';
import { SegmentedControl } from '@/design-system/SegmentedControl';
import { usePreference } from '@/hooks/preferences';
import type { Preferences } from '@/stores/preferences-store';

import { FieldGroup } from './FieldGroup';

interface LocaleControlsProps {
  onChange: (update: Partial<Pick<Preferences, 'language' | 'units'>>) => void;
}

export function LocaleControls({ onChange }: LocaleControlsProps): ReactNode {
  const { t } = useTranslation();
  const language = usePreference('language');
  const units = usePreference('units');

  return (
    <Card gap="lg">
      <FieldGroup label={t('common.language')}>
        <SegmentedControl
          label={t('common.language')}
          options={languageSchema.options.map((value) => ({
            value,
            label: t(`common.languages.${value}`),
          }))}
          value={language}
          onChange={(value) => onChange({ language: value })}
        />
      </FieldGroup>
      <FieldGroup label={t('common.units')}>
        <SegmentedControl
          label={t('common.units')}
          options={unitSystemSchema.options.map((value) => ({
            value,
            label: t(`common.unitSystems.${value}`),
          }))}
          value={units}
          onChange={(value) => onChange({ units: value })}
        />
      </FieldGroup>
    </Card>
  );
}
