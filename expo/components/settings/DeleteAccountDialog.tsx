import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { hasErrorCode } from '@/api/api-error';
import { FormField } from '@/components/form/FormField';
import { useMutateOnce } from '@/components/form/use-mutate-once';
import { ConfirmDialog } from '@/components/layout/ConfirmDialog';
import { Callout } from '@/design-system/Callout';
import { useSession } from '@/providers/contexts';
import { getErrorText } from '@/providers/error-text';
import { deleteAccount } from '@/use-cases/delete-account';

function getDeletionErrorText(t: TFunction, error: Error): string {
  return hasErrorCode(error, 'no_connection')
    ? t('settings.deleteAccount.noConnection')
    : getErrorText(t, error);
}

export function DeleteAccountDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const mutation = useMutation({
    mutationFn: deleteAccount,
    meta: { hasOwnErrorHandling: true },
  });
  const { isPending, error } = mutation;
  const requestDeletion = useMutateOnce(mutation);

  const word = t('settings.deleteAccount.word');
  const confirmationSchema = z
    .string()
    .trim()
    .toUpperCase()
    .refine((text) => text === word, { error: t('settings.deleteAccount.wrongWord', { word }) });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ confirmation: confirmationSchema })),
    defaultValues: { confirmation: '' },
  });
  const submitForm = handleSubmit(() => requestDeletion(session));

  function handleCancel(): void {
    // A sent request cannot be recalled, so Android's back button must not appear to cancel it.
    if (!isPending) {
      onCancel();
    }
  }

  return (
    <ConfirmDialog
      title={t('settings.deleteAccount.question')}
      confirmLabel={t('settings.deleteAccount.confirm')}
      isDestructive
      isLoading={isPending}
      onConfirm={submitForm}
      onCancel={handleCancel}
    >
      <FormField
        control={control}
        name="confirmation"
        label={t('settings.deleteAccount.field', { word })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
      />
      {error && (
        <Callout icon={TriangleAlert} tone="danger" text={getDeletionErrorText(t, error)} />
      )}
    </ConfirmDialog>
  );
}
