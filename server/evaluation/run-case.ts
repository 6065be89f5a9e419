import { readFile } from 'node:fs/promises';

import { type Nutrients, sumNutrients } from '@miska/core/meals/nutrients';

import type { Llm } from '../ai/llm';
import { ApiError, ERROR_DEFINITIONS } from '../http/api-error';
import type { EvaluationCase } from './read-cases';

export interface CaseEstimate {
  isEstimated: true;
  expected: Nutrients;
  estimated: Nutrients;
  latencyMs: number;
}

export type CaseResult = CaseEstimate | { isEstimated: false; lineNumber: number; reason: string };

export async function runCase(llm: Llm, evaluationCase: EvaluationCase): Promise<CaseResult> {
  const { lineNumber, language, text, photoPath, expected } = evaluationCase;
  const photoBase64 = photoPath ? await readFile(photoPath, 'base64') : undefined;
  const startMs = performance.now();
  try {
    const items = await llm.estimateMeal({ language, text, photoBase64 });
    if (items.length === 0) {
      return { isEstimated: false, lineNumber, reason: ERROR_DEFINITIONS.no_food_found.message };
    }
    const latencyMs = performance.now() - startMs;
    return { isEstimated: true, expected, estimated: sumNutrients(items), latencyMs };
  } catch (error) {
    if (error instanceof ApiError) {
      return { isEstimated: false, lineNumber, reason: error.message };
    }
    throw error;
  }
}
