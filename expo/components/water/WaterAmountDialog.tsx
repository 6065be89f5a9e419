import { zodResolver } from '@hookform/resolvers/zod';
import { WATER_RANGE_ML } from '@miska/core/water/water-entry';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormField } from '@/components/form/FormField';
import { createQuantityFieldSchema } from '@/components/form/number-field-schema';
import { useDoubleTapGuard } from '@/components/form/use-double-tap-guard';
import { ConfirmDialog } from '@/components/layout/ConfirmDialog';
import { useFormatter } from '@/providers/contexts';

import { useLogWater } from './use-log-water';

export function WaterAmountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const unit = useFormatter().getDisplayUnit('volume');
  const logWater = useDoubleTapGuard(useLogWater());
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ ml: createQuantityFieldSchema(t, WATER_RANGE_ML, unit) })),
    defaultValues: { ml: '' },
  });
  const submitForm = handleSubmit(({ ml }) => {
    logWater(Math.round(ml));
    onClose();
  });

  return (
    <ConfirmDialog
      title={t('water.addTitle')}
      confirmLabel={t('common.add')}
      onConfirm={submitForm}
      onCancel={onClose}
    >
      <FormField
        control={control}
        name="ml"
        label={t('water.amount')}
        unit={t(`units.${unit}`)}
        inputMode="decimal"
        autoFocus
        onSubmitEditing={submitForm}
      />
    </ConfirmDialog>
  );
}
