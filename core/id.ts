import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();
