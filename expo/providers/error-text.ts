import type { TFunction } from 'i18next';

import { ApiError } from '@/api/api-error';
import { MissingPhotoError } from '@/use-cases/estimate-draft';

export function getErrorText(t: TFunction, error: unknown): string {
  if (error instanceof ApiError) {
    return t(`errors.api.${error.code}`);
  }
  return error instanceof MissingPhotoError ? t('errors.missingPhoto') : t('errors.unexpected');
}
