import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Text } from '@/design-system/Text';
import { useColors } from '@/design-system/use-colors';
import { useRuntime } from '@/providers/contexts';
import { signInWithApple } from '@/use-cases/sign-in';

export function AppleOption(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const runtime = useRuntime();
  const { mutate: signIn, isPending } = useMutation({ mutationFn: () => signInWithApple(runtime) });
  const { appleSignIn } = runtime.services;

  if (!appleSignIn) {
    return null;
  }
  return (
    <>
      <Text variant="detail" color="textSecondary" align="center">
        {t('signIn.or')}
      </Text>
      {isPending ? (
        <ActivityIndicator color={colors.action} aria-label={t('common.loading')} />
      ) : (
        <appleSignIn.Button onPress={() => signIn()} />
      )}
    </>
  );
}
