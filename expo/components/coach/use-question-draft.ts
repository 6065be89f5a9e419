import { MAX_QUESTION_LENGTH } from '@miska/core/contract/coach';
import { cleanText } from '@miska/core/input/text';
import type { Profile } from '@miska/core/profiles/profile';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import type { ConsentSheetProps } from '@/components/ai/ConsentSheet';
import { useAiAction } from '@/components/ai/use-ai-action';
import { useSession } from '@/providers/contexts';
import { getErrorText } from '@/providers/error-text';
import { askCoach, QuestionTooLongError } from '@/use-cases/ask-coach';

export interface QuestionDraft {
  /** Only a stored reply clears it, so a refused or failed send keeps the question. */
  text: string;
  isPending: boolean;
  errorText: string | null;
  consentSheetProps: ConsentSheetProps;
  changeText: (text: string) => void;
  sendQuestion: (text: string) => void;
}

function getQuestionErrorText(t: TFunction, error: Error): string {
  if (error instanceof QuestionTooLongError) {
    return t('coach.tooLong', { length: error.characterCount, maxLength: MAX_QUESTION_LENGTH });
  }
  return getErrorText(t, error);
}

export function useQuestionDraft(profile: Profile): QuestionDraft {
  const { t } = useTranslation();
  const session = useSession();
  const [text, setText] = useState('');
  const [error, setError] = useState<Error | null>(null);
  const { runAction, isPending, consentSheetProps } = useAiAction<{ question: string }>({
    perform: ({ question }) => askCoach(session, profile, question),
    onSuccess: () => {
      setText('');
      AccessibilityInfo.announceForAccessibility(t('coach.replied'));
    },
    onError: (sendError) => {
      setError(sendError);
      AccessibilityInfo.announceForAccessibility(getQuestionErrorText(t, sendError));
    },
  });

  function changeText(newText: string): void {
    setText(newText);
    setError(null);
  }

  function sendQuestion(question: string): void {
    Keyboard.dismiss();
    changeText(question);
    runAction({ question: cleanText(question) });
  }

  const errorText = error && getQuestionErrorText(t, error);
  return { text, isPending, errorText, consentSheetProps, changeText, sendQuestion };
}
