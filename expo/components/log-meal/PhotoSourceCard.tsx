import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/design-system/Button';
import { Card } from '@/design-system/Card';
import { Column } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { radii, spacing } from '@/design-system/tokens';
import { Touchable } from '@/design-system/Touchable';
import { useColors } from '@/design-system/use-colors';

import type { PhotoPickerControls } from './use-photo-picker';

const SHUTTER_SIZE = 104;
const ICON_SIZE = 40;

export function PhotoSourceCard({ picker }: { picker: PhotoPickerControls }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('logMeal.photo.take')}
        accessibilityHint={t('logMeal.photo.hint')}
        disabled={picker.isPicking}
        onPress={() => picker.pickPhoto('camera')}
        style={styles.cameraButton}
      >
        <Column
          align="center"
          justify="center"
          style={[styles.shutter, { backgroundColor: colors.action }]}
        >
          {picker.isPicking ? (
            <ActivityIndicator size="large" color={colors.onAction} />
          ) : (
            <Camera color={colors.onAction} size={ICON_SIZE} />
          )}
        </Column>
        <Column gap="xs">
          <Text variant="subheading" align="center">
            {t('logMeal.photo.take')}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {t('logMeal.photo.hint')}
          </Text>
        </Column>
      </Touchable>
      <Button
        label={t('logMeal.photo.choose')}
        variant="secondary"
        icon={Images}
        isDisabled={picker.isPicking}
        onPress={() => picker.pickPhoto('library')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  cameraButton: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.sm,
  },
  shutter: { width: SHUTTER_SIZE, height: SHUTTER_SIZE, borderRadius: radii.full },
});
