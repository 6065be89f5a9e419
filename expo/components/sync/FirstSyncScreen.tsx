import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { hasErrorCode } from '@/api/api-error';
import { Introduction } from '@/components/layout/Introduction';
import { Screen } from '@/components/layout/Screen';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { Button } from '@/design-system/Button';
import { Column } from '@/design-system/Layout';
import { spacing, TOUCH_TARGET_SIZE } from '@/design-system/tokens';
import { useColors } from '@/design-system/use-colors';
import { useRequestSync, useSyncStatus } from '@/hooks/sync';
import { getErrorText } from '@/providers/error-text';

import { PullProgress } from './PullProgress';

function getIntroduction(t: TFunction, error: unknown): { title: string; text: string } {
  if (error === null) {
    return { title: t('sync.firstSync.title'), text: t('sync.firstSync.text') };
  }
  if (hasErrorCode(error, 'no_connection')) {
    return { title: t('sync.firstSync.offlineTitle'), text: t('sync.firstSync.offlineText') };
  }
  return { title: t('sync.firstSync.failedTitle'), text: getErrorText(t, error) };
}

/** Shown until a profile has arrived, or a completed pull has found none. */
export function FirstSyncScreen(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { isRunning, error, pullRatio } = useSyncStatus();
  const requestSync = useRequestSync();

  return (
    <Screen>
      <Column gap="xl" justify="center" style={styles.content}>
        <Column aria-live="polite">
          <Introduction hasLogo {...getIntroduction(t, error)} />
        </Column>
        <Column gap="xl" style={styles.status}>
          {pullRatio !== null && <PullProgress ratio={pullRatio} />}
          {pullRatio === null && error === null && (
            <ActivityIndicator color={colors.action} aria-label={t('common.loading')} />
          )}
          {error !== null && (
            <Button label={t('common.retry')} isLoading={isRunning} onPress={requestSync} />
          )}
        </Column>
      </Column>
      <SignOutButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  status: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.lg },
});
