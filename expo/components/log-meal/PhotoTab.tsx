import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SystemSettingsButton } from '@/components/form/SystemSettingsButton';
import { Callout } from '@/design-system/Callout';

import { MealTextField } from './MealTextField';
import { PhotoPreview } from './PhotoPreview';
import { PhotoSourceCard } from './PhotoSourceCard';
import type { MealInput } from './use-meal-input';
import { usePhotoPicker } from './use-photo-picker';

export function PhotoTab({ input }: { input: MealInput }): ReactNode {
  const { t } = useTranslation();
  const picker = usePhotoPicker(input.setPhoto);
  return (
    <>
      {picker.isPermissionDenied && (
        <Callout icon={CameraOff} tone="danger" text={t('logMeal.photo.permissionDenied')}>
          <SystemSettingsButton />
        </Callout>
      )}
      {picker.hasFailed && (
        <Callout icon={CameraOff} tone="danger" text={t('logMeal.photo.failed')} />
      )}
      {input.photo ? (
        <PhotoPreview photo={input.photo} picker={picker} onChange={input.setPhoto} />
      ) : (
        <PhotoSourceCard picker={picker} />
      )}
      <MealTextField
        input={input}
        label={t('logMeal.photo.note')}
        placeholder={t('logMeal.photo.notePlaceholder')}
      />
    </>
  );
}
