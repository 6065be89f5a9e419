import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@miska/core/contract/auth';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormField } from '@/components/form/FormField';
import { Introduction } from '@/components/layout/Introduction';
import { Screen } from '@/components/layout/Screen';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Button } from '@/design-system/Button';
import { Callout } from '@/design-system/Callout';
import { Column } from '@/design-system/Layout';
import { useAuth } from '@/hooks/auth';

import { AppleOption } from './AppleOption';
import { useRequestCode } from './use-request-code';

const formSchema = z.object({ email: emailSchema });

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const { signOutReason } = useAuth();
  const { mutate: requestCode, isPending } = useRequestCode(onCodeSent);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema, { error: () => t('signIn.invalidEmail') }),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(({ email }) => requestCode(email));

  return (
    <Screen>
      <Introduction hasLogo title={t('signIn.title')} text={t('signIn.text')} />
      {signOutReason && <Callout icon={Info} text={t(`signIn.${signOutReason}`)} />}
      <FormField
        control={control}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={isPending ? undefined : submitForm}
      />
      <Button label={t('signIn.sendCode')} isLoading={isPending} onPress={submitForm} />
      <AppleOption />
      <Column flex={1} />
      <LegalLinks />
    </Screen>
  );
}
