import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/design-system/Callout';
import { radii } from '@/design-system/tokens';
import { useColors } from '@/design-system/use-colors';

import { MealPhoto } from './MealPhoto';

interface MealPhotoBannerProps {
  photoUri: string | null;
  aspectRatio: number;
}

export function MealPhotoBanner({ photoUri, aspectRatio }: MealPhotoBannerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  if (photoUri === null) {
    return null;
  }
  return (
    <MealPhoto
      photoUri={photoUri}
      style={{
        width: '100%',
        aspectRatio,
        borderRadius: radii.card,
        backgroundColor: colors.track,
      }}
      fallback={<Callout icon={ImageOff} text={t('mealDetail.missingPhoto')} />}
    />
  );
}
