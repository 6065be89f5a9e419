import { zodResolver } from '@hookform/resolvers/zod';
import { signInCodeSchema } from '@miska/core/contract/auth';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormField } from '@/components/form/FormField';
import { Introduction } from '@/components/layout/Introduction';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useAndroidBack } from '@/design-system/use-android-back';
import { Button } from '@/design-system/Button';
import { showToast } from '@/design-system/Toast';
import { useRuntime } from '@/providers/contexts';
import { getErrorText } from '@/providers/error-text';
import { signInWithCode } from '@/use-cases/sign-in';

import { useRequestCode } from './use-request-code';

const formSchema = z.object({ code: signInCodeSchema });

interface CodeStepProps {
  email: string;
  onBack: () => void;
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema, { error: () => t('signIn.invalidCodeFormat') }),
    defaultValues: { code: '' },
  });
  const codeRequest = useRequestCode(() => showToast({ text: t('signIn.codeResent') }));
  const { mutate: signIn, isPending } = useMutation({
    mutationFn: (code: string) => signInWithCode(runtime, email, code),
    onError: (error) => setError('code', { message: getErrorText(t, error) }),
    meta: { hasOwnErrorHandling: true },
  });
  const submitForm = handleSubmit(({ code }) => signIn(code));
  useAndroidBack(onBack);

  return (
    <Screen
      header={<ScreenHeader title={t('signIn.codeHeader')} onBack={onBack} />}
      footer={<Button label={t('signIn.submit')} isLoading={isPending} onPress={submitForm} />}
    >
      <Introduction title={t('signIn.codeTitle')} text={t('signIn.codeText', { email })} />
      <FormField
        control={control}
        name="code"
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={isPending ? undefined : submitForm}
      />
      <Button
        label={t('signIn.resendCode')}
        variant="plain"
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate(email)}
      />
    </Screen>
  );
}
