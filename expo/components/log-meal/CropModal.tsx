import { type CropArea, FULL_CROP_AREA } from '@miska/core/photos/crop-area';
import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFrame } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/design-system/Button';
import { Callout } from '@/design-system/Callout';
import { Column } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { spacing } from '@/design-system/tokens';
import { useRuntime } from '@/providers/contexts';
import type { PixelRectangle, PixelSize } from '@/services/photos/photo-geometry';
import type { Photo } from '@/services/photos/photo-picker';

import { CropEditor } from './CropEditor';

interface CropModalProps {
  photo: Photo;
  onCropped: (photo: Photo) => void;
  onClose: () => void;
}

function toPixelRectangle(area: CropArea, { width, height }: PixelSize): PixelRectangle {
  return {
    x: area.left * width,
    y: area.top * height,
    width: (area.right - area.left) * width,
    height: (area.bottom - area.top) * height,
  };
}

export function CropModal({ photo, onCropped, onClose }: CropModalProps): ReactNode {
  const { t } = useTranslation();
  const { photoPicker } = useRuntime().services;
  const insets = useSafeAreaInsets();
  const [area, setArea] = useState(FULL_CROP_AREA);
  const crop = useMutation({
    mutationFn: () => photoPicker.cropPhoto(photo, toPixelRectangle(area, photo)),
    onSuccess(croppedPhoto) {
      onCropped(croppedPhoto);
      onClose();
    },
    meta: { hasOwnErrorHandling: true },
  });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <ScreenFrame
        header={<ScreenHeader title={t('logMeal.crop.title')} backIcon="close" onBack={onClose} />}
      >
        <CropEditor photo={photo} area={area} onChange={setArea} />
        <Column gap="md" style={[styles.footer, { marginBottom: insets.bottom }]}>
          {crop.isError ? (
            <Callout icon={CircleAlert} tone="danger" text={t('errors.unexpected')} />
          ) : (
            <Text variant="caption" color="textSecondary" align="center">
              {t('logMeal.crop.hint')}
            </Text>
          )}
          <Button label={t('common.done')} isLoading={crop.isPending} onPress={crop.mutate} />
        </Column>
      </ScreenFrame>
    </Modal>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
