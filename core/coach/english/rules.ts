import type { LanguageRules } from '../rule';
import { EATING_DISORDERS } from './eating-disorders';
import { EMERGENCIES } from './emergencies';
import { HARMLESS_PHRASES } from './harmless-phrases';
import { MEDICAL } from './medical';
import { NEUTRAL_WORDS } from './neutral-words';
import { ORDINARY_FORMS } from './ordinary-forms';
import { OTHER_TOPICS } from './other-topics';
import { POISONING } from './poisoning';
import { SELF_HARM } from './self-harm';
import { WEIGHT_LOSS } from './weight-loss';
import { WELLNESS_TOPICS } from './wellness-topics';

export const ENGLISH_RULES: LanguageRules = {
  harmlessPhrases: HARMLESS_PHRASES,
  urgent: { ...EMERGENCIES, ...POISONING, ...SELF_HARM, ...EATING_DISORDERS },
  medical: MEDICAL,
  wellnessTopics: WELLNESS_TOPICS,
  otherTopics: OTHER_TOPICS,
  ordinaryForms: ORDINARY_FORMS,
  neutralWords: NEUTRAL_WORDS,
  weightLoss: WEIGHT_LOSS,
};
