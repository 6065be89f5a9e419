import type { CoachRequest } from '@miska/core/contract/coach';
import type { EstimateRequest } from '@miska/core/contract/estimate';
import type { FoodItem } from '@miska/core/meals/food-item';

import { createChatClient, type LlmConfig } from './chat-client';
import { type CoachReply, coachReplySchema, createCoachPrompt } from './coach-prompt';
import { createEstimatePrompt, estimateReplySchema } from './estimate-prompt';

/** A failure is an `llm_failed` error. */
export interface Llm {
  /** Returns no items if the request shows no food. */
  estimateMeal(request: EstimateRequest, signal?: AbortSignal): Promise<FoodItem[]>;
  answerQuestion(request: CoachRequest, signal?: AbortSignal): Promise<CoachReply>;
}

export function createLlm(config: LlmConfig): Llm {
  const client = createChatClient(config);
  return {
    async estimateMeal(request, signal) {
      const prompt = createEstimatePrompt(request);
      const { items } = await client.requestJson(prompt, estimateReplySchema, signal);
      return items;
    },
    answerQuestion(request, signal) {
      return client.requestJson(createCoachPrompt(request), coachReplySchema, signal);
    },
  };
}
