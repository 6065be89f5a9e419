import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MealSuggestions } from '@/components/frequent-meals/MealSuggestions';

import { AttachedPhoto } from './AttachedPhoto';
import { MealTextField } from './MealTextField';
import type { MealInput } from './use-meal-input';

interface TextTabProps {
  input: MealInput;
  onSuggestionLogged: () => void;
}

export function TextTab({ input, onSuggestionLogged }: TextTabProps): ReactNode {
  const { t } = useTranslation();
  // A suggestion closes the screen, which would discard a photo or a recording.
  const canSuggest = !input.photo && !input.recording;
  return (
    <>
      <MealTextField
        input={input}
        label={t('logMeal.text.label')}
        placeholder={t('logMeal.text.placeholder')}
        hint={t('logMeal.text.hint')}
        autoFocus
      />
      <AttachedPhoto input={input} />
      {canSuggest && (
        <MealSuggestions query={input.text} type={input.type} onLogged={onSuggestionLogged} />
      )}
    </>
  );
}
