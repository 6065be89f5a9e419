/** Matches a normalized question when every one of its patterns does, in any order. */
type Rule = RegExp[];

/** Matches when any rule does. The keys only name the rules for the reader. */
export type RuleGroup = Record<string, Rule>;

export interface LanguageRules {
  /** Figures of speech and food names that the `urgent` and `medical` groups must not see. */
  harmlessPhrases: RegExp;
  urgent: RuleGroup;
  medical: RuleGroup;
  /** Food, water, activity, sleep, habits and the records. */
  wellnessTopics: RuleGroup;
  /** Referred only when the question has no wellness topic. */
  otherTopics: RuleGroup;
  /** Sentence forms that are ordinary whatever they name, such as a food that no list holds. */
  ordinaryForms: RuleGroup;
  /** Words that name no topic: function words, greetings and thanks. */
  neutralWords: RegExp;
  weightLoss: RuleGroup;
}

/**
 * Compiles a comma-separated list of terms that match whole words of a normalized question.
 * A term is a regular expression with three shorthands: `*` is any part of one word, `#` is a
 * number, and ` ... ` is a gap of up to three words. The bounded gap keeps backtracking bounded.
 */
export function compileTerms(termList: string): RegExp {
  const alternatives = termList
    .trim()
    .split(/,\s+/)
    .join('|')
    .replaceAll('*', '[^ ]*')
    .replaceAll('#', '\\d+')
    .replaceAll(' ... ', '(?: [^ ]+){0,3} ');
  return new RegExp(` (?:${alternatives})(?= )`, 'g');
}

/** Creates a rule that needs one term of each list. */
export function createRule(...termLists: string[]): Rule {
  return termLists.map(compileTerms);
}

export function hasMatchingRule(group: RuleGroup, text: string): boolean {
  // Unlike `test`, `search` ignores the `lastIndex` of a global pattern.
  return Object.values(group).some((rule) => rule.every((pattern) => text.search(pattern) >= 0));
}
