import type { Language } from '@miska/core/language';

export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', uk: 'Ukrainian' };
