import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/design-system/IconButton';
import { Row } from '@/design-system/Layout';
import { radii, spacing } from '@/design-system/tokens';
import { useColors } from '@/design-system/use-colors';
import type { Photo } from '@/services/photos/photo-picker';

import { CropModal } from './CropModal';
import { InputPhoto } from './InputPhoto';
import type { PhotoPickerControls } from './use-photo-picker';

interface PhotoPreviewProps {
  photo: Photo;
  picker: PhotoPickerControls;
  onChange: (photo: Photo | null) => void;
}

export function PhotoPreview({ photo, picker, onChange }: PhotoPreviewProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [isCropping, setIsCropping] = useState(false);
  const actions = [
    { icon: Crop, label: t('logMeal.crop.title'), onPress: () => setIsCropping(true) },
    { icon: Camera, label: t('logMeal.photo.retake'), onPress: () => picker.pickPhoto('camera') },
    { icon: Images, label: t('logMeal.photo.choose'), onPress: () => picker.pickPhoto('library') },
    { icon: Trash, label: t('logMeal.photo.remove'), onPress: () => onChange(null) },
  ];

  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <InputPhoto
        uri={photo.uri}
        contentFit="contain"
        style={[styles.photo, { backgroundColor: colors.track }]}
      />
      <Row justify="space-around" style={styles.actions}>
        {actions.map((action) => (
          <IconButton key={action.label} {...action} color="action" isDisabled={picker.isPicking} />
        ))}
      </Row>
      {isCropping && (
        <CropModal photo={photo} onCropped={onChange} onClose={() => setIsCropping(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  photo: { aspectRatio: 4 / 3 },
  actions: { padding: spacing.xs },
});
