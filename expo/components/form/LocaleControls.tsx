import { languageSchema } from '@miska/core/language';
import { unitSystemSchema } from '@miska/core/units/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/design-system/Card';
import { Column } from '@/design-system/Layout';
import { SegmentedControl } from '@/design-system/SegmentedControl';
import { Text } from '@/design-system/Text';
import { usePreference } from '@/hooks/preferences';
import type { Preferences } from '@/stores/preferences-store';

interface LocaleControlsProps {
  onChange: (update: Partial<Pick<Preferences, 'language' | 'units'>>) => void;
}

export function LocaleControls({ onChange }: LocaleControlsProps): ReactNode {
  const { t } = useTranslation();
  const language = usePreference('language');
  const units = usePreference('units');

  return (
    <Card gap="lg">
      <Column gap="sm">
        <Text variant="captionStrong" color="textSecondary">
          {t('common.language')}
        </Text>
        <SegmentedControl
          label={t('common.language')}
          options={languageSchema.options.map((value) => ({
            value,
            label: t(`common.languages.${value}`),
          }))}
          value={language}
          onChange={(value) => onChange({ language: value })}
        />
      </Column>
      <Column gap="sm">
        <Text variant="captionStrong" color="textSecondary">
          {t('common.units')}
        </Text>
        <SegmentedControl
          label={t('common.units')}
          options={unitSystemSchema.options.map((value) => ({
            value,
            label: t(`common.unitSystems.${value}`),
          }))}
          value={units}
          onChange={(value) => onChange({ units: value })}
        />
      </Column>
    </Card>
  );
}
