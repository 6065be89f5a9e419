import { classifyQuestion } from '@miska/core/coach/classify-question';
import { getReferralText } from '@miska/core/coach/referral-text';
import type { CoachRequest } from '@miska/core/contract/coach';

import type { CoachReply } from './coach-prompt';
import type { Llm } from './llm';

/** The rules and then the LLM can each refer a question. A referral never uses the LLM's text. */
export async function answerCoachQuestion(
  llm: Llm,
  request: CoachRequest,
  signal: AbortSignal,
): Promise<CoachReply> {
  const kind = classifyQuestion(request.question);
  if (kind !== 'ordinary') {
    return { isReferral: true, reply: getReferralText(kind, request.language) };
  }
  const answer = await llm.answerQuestion(request, signal);
  if (answer.isReferral) {
    return { isReferral: true, reply: getReferralText('medical', request.language) };
  }
  return answer;
}
