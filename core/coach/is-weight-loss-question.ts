import { ENGLISH_RULES } from './english/rules';
import { normalizeQuestion } from './normalize-question';
import { hasMatchingRule } from './rule';
import { UKRAINIAN_RULES } from './ukrainian/rules';

export function isWeightLossQuestion(question: string): boolean {
  const text = normalizeQuestion(question);
  return [ENGLISH_RULES, UKRAINIAN_RULES].some((rules) => hasMatchingRule(rules.weightLoss, text));
}
