import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormField } from '@/components/form/FormField';
import { Button } from '@/design-system/Button';
import { Column } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { useCalendar } from '@/hooks/calendar';

import { createBirthYearSchema } from '../birth-year-field-schema';

export function BirthYearStep({ onSubmit }: { onSubmit: (birthYear: number) => void }): ReactNode {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ birthYear: createBirthYearSchema(t, today) })),
    defaultValues: { birthYear: '' },
  });
  const submitForm = handleSubmit(({ birthYear }) => onSubmit(birthYear));

  return (
    <Column gap="lg">
      <Text variant="detail" color="textSecondary">
        {t('profiles.suggestion.needsAge')}
      </Text>
      <FormField
        control={control}
        name="birthYear"
        label={t('profiles.suggestion.birthYear')}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button label={t('common.continue')} onPress={submitForm} />
    </Column>
  );
}
