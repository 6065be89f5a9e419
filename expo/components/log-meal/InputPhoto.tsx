import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface InputPhotoProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  /** Absolute, since the photo can still be a temporary file. */
  uri: string;
}

export function InputPhoto({ uri, ...imageProps }: InputPhotoProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Image
      {...imageProps}
      source={{ uri }}
      accessible
      accessibilityLabel={t('meal.photo')}
      // A copy in the disk cache would outlive the photo's deletion.
      cachePolicy="memory"
    />
  );
}
