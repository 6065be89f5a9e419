import type { TFunction } from 'i18next';

import { hasErrorCode } from '@/api/api-error';
import { getErrorText } from '@/providers/error-text';

export function getEstimateErrorText(t: TFunction, error: unknown): string {
  return hasErrorCode(error, 'no_connection') ? t('ai.savedAsDraft') : getErrorText(t, error);
}
