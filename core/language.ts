import { z } from 'zod';

export const languageSchema = z.enum(['en', 'uk']);
export type Language = z.infer<typeof languageSchema>;
