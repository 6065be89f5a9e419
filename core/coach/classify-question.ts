import { ENGLISH_RULES } from './english/rules';
import { normalizeQuestion } from './normalize-question';
import { hasMatchingRule } from './rule';
import { UKRAINIAN_RULES } from './ukrainian/rules';

type QuestionKind = 'urgent' | 'medical' | 'ordinary';
type GroupName = 'urgent' | 'medical' | 'wellnessTopics' | 'otherTopics' | 'ordinaryForms';

// One or two unknown words among neutral ones are most often a food ("Is pad thai ok?") or a typo.
const MAX_UNKNOWN_WORD_COUNT = 2;

/** Applies the rules of both languages, since people also ask in the one that the app is not in. */
export function classifyQuestion(question: string): QuestionKind {
  const text = normalizeQuestion(question);
  const literalText = removeHarmlessPhrases(text);

  if (hasMatch('urgent', literalText)) {
    return 'urgent';
  }
  if (hasMatch('medical', literalText)) {
    return 'medical';
  }
  if (hasMatch('wellnessTopics', text)) {
    return 'ordinary';
  }
  if (hasMatch('otherTopics', literalText)) {
    return 'medical';
  }
  if (hasMatch('ordinaryForms', text) || countUnknownWords(literalText) <= MAX_UNKNOWN_WORD_COUNT) {
    return 'ordinary';
  }
  return 'medical';
}

function hasMatch(groupName: GroupName, text: string): boolean {
  return [ENGLISH_RULES, UKRAINIAN_RULES].some((rules) => hasMatchingRule(rules[groupName], text));
}

function removeHarmlessPhrases(text: string): string {
  return text
    .replace(ENGLISH_RULES.harmlessPhrases, '')
    .replace(UKRAINIAN_RULES.harmlessPhrases, '');
}

function countUnknownWords(text: string): number {
  const unknownText = text
    .replace(ENGLISH_RULES.neutralWords, '')
    .replace(UKRAINIAN_RULES.neutralWords, '');
  return unknownText.match(/\p{L}+/gu)?.length ?? 0;
}
