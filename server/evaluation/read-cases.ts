import { readFile, stat } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import { MAX_PHOTO_BASE64_LENGTH } from '@miska/core/contract/estimate';
import { createTextSchema } from '@miska/core/input/text';
import { languageSchema } from '@miska/core/language';
import { MAX_MEAL_TEXT_LENGTH } from '@miska/core/meals/meal';
import { z } from 'zod';

const MAX_PHOTO_BYTES = (MAX_PHOTO_BASE64_LENGTH * 3) / 4;

const amountSchema = z.number().min(0);

const lineSchema = z
  .object({
    text: createTextSchema(0, MAX_MEAL_TEXT_LENGTH).optional(),
    photoPath: z.string().optional(),
    language: languageSchema.default('en'),
    expected: z.object({
      kcal: amountSchema,
      proteinG: amountSchema,
      carbsG: amountSchema,
      fatG: amountSchema,
    }),
  })
  .refine(({ text, photoPath }) => Boolean(text) || Boolean(photoPath), {
    error: 'Expected a non-empty text or photoPath',
  });

export interface EvaluationCase extends z.infer<typeof lineSchema> {
  lineNumber: number;
}

async function parseLine(line: string, directory: string): Promise<z.infer<typeof lineSchema>> {
  const fields = lineSchema.parse(JSON.parse(line));
  if (!fields.photoPath) {
    return fields;
  }
  const photoPath = resolve(directory, fields.photoPath);
  const { size } = await stat(photoPath);
  if (size > MAX_PHOTO_BYTES) {
    throw new Error(`${photoPath} has ${size} bytes, and the limit is ${MAX_PHOTO_BYTES}`);
  }
  return { ...fields, photoPath };
}

/** Checks every line before the first LLM call. A `photoPath` is relative to the file. */
export async function readCases(filePath: string): Promise<EvaluationCase[]> {
  const lines = (await readFile(filePath, 'utf8')).split('\n').map((line) => line.trim());
  const cases: EvaluationCase[] = [];
  for (const [index, line] of lines.entries()) {
    if (line === '') {
      continue;
    }
    const lineNumber = index + 1;
    try {
      cases.push({ lineNumber, ...(await parseLine(line, dirname(filePath))) });
    } catch (cause) {
      const reason =
        cause instanceof z.ZodError ? z.prettifyError(cause) : (cause as Error).message;
      throw new Error(`${filePath}, line ${lineNumber}: ${reason}`, { cause });
    }
  }
  if (cases.length === 0) {
    throw new Error(`${filePath} has no meals`);
  }
  return cases;
}
