import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImageStyle } from 'react-native';

import { useRuntime } from '@/providers/contexts';

interface MealPhotoProps {
  photoUri: string | null;
  style: ImageStyle;
  /** Shown when there is no photo or its file is missing. */
  fallback: ReactNode;
}

export function MealPhoto({ photoUri, style, fallback }: MealPhotoProps): ReactNode {
  const { t } = useTranslation();
  const { fileStorage } = useRuntime().services;
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (photoUri === null || photoUri === failedUri) {
    return fallback;
  }
  return (
    <Image
      source={{ uri: fileStorage.resolveUri(photoUri) }}
      accessibilityLabel={t('meal.photo')}
      recyclingKey={photoUri}
      // A copy in the disk cache would outlive the photo's deletion.
      cachePolicy="memory"
      onError={() => setFailedUri(photoUri)}
      style={style}
    />
  );
}
