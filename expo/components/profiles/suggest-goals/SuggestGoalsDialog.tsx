import { ADULT_AGE } from '@miska/core/profiles/age';
import {
  type AdultDetails,
  suggestAdultTargets,
  suggestChildTargets,
  type SuggestedTargets,
} from '@miska/core/profiles/goal-suggestion';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoubleTapGuard } from '@/components/form/use-double-tap-guard';
import { Button } from '@/design-system/Button';
import { Dialog } from '@/design-system/Dialog';
import { Column } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { useFormatter } from '@/providers/contexts';

import type { HeightTexts } from '../height-field-schema';
import { formatTargetTexts } from '../target-field-schema';
import { type ProfileForm, useEnteredAge } from '../use-profile-form';
import { AdultDetailsStep } from './AdultDetailsStep';
import { BirthYearStep } from './BirthYearStep';
import { SuggestionStep } from './SuggestionStep';

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

interface SuggestGoalsDialogProps {
  form: ProfileForm;
  latestWeightKg?: number;
  onClose: () => void;
}

interface CurrentStepProps extends SuggestGoalsDialogProps {
  runAction: (action: () => void) => void;
}

/** Asks for the first input that `form` lacks, or shows the suggestion if it lacks none. */
function CurrentStep({ form, latestWeightKg, onClose, runAction }: CurrentStepProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const age = useEnteredAge(form);
  const [adultDetails, setAdultDetails] = useState<AdultDetails | null>(null);
  const { sex, height, newWeightKg, targets } = form.getValues();

  function storeBirthYear(year: number): void {
    runAction(() => form.setValue('birthYear', String(year), USER_EDIT));
  }

  function storeAdultDetails(details: AdultDetails, heightTexts: HeightTexts): void {
    runAction(() => {
      form.setValue('height', heightTexts, USER_EDIT);
      setAdultDetails(details);
    });
  }

  function applySuggestion(suggestion: SuggestedTargets): void {
    const suggestedTexts = formatTargetTexts(formatter, { ...suggestion, steps: 0 });
    const isWeightNew = adultDetails !== null && adultDetails.weightKg !== latestWeightKg;
    runAction(() => {
      form.setValue('targets', { ...suggestedTexts, steps: targets.steps }, USER_EDIT);
      form.setValue('newWeightKg', isWeightNew ? adultDetails.weightKg : null, USER_EDIT);
      onClose();
    });
  }

  if (age === null) {
    return <BirthYearStep onSubmit={storeBirthYear} />;
  }
  if (age < ADULT_AGE) {
    const suggestion = suggestChildTargets(age, sex);
    return suggestion ? (
      <SuggestionStep suggestion={suggestion} ageGroup="child" onApply={applySuggestion} />
    ) : (
      <Text color="textSecondary">{t('profiles.suggestion.tooYoung')}</Text>
    );
  }
  if (!adultDetails) {
    return (
      <AdultDetailsStep
        height={height}
        weightKg={newWeightKg ?? latestWeightKg}
        onSubmit={storeAdultDetails}
      />
    );
  }
  const suggestion = suggestAdultTargets(age, sex, adultDetails);
  return <SuggestionStep suggestion={suggestion} ageGroup="adult" onApply={applySuggestion} />;
}

export function SuggestGoalsDialog(props: SuggestGoalsDialogProps): ReactNode {
  const { t } = useTranslation();
  // All buttons share one guard: a new step can move another button under the second tap.
  const runAction = useDoubleTapGuard((action: () => void) => action());
  return (
    <Dialog title={t('profiles.suggestion.dialogTitle')} onDismiss={props.onClose}>
      <Column gap="xs">
        <CurrentStep {...props} runAction={runAction} />
        <Button
          label={t('common.cancel')}
          variant="plain"
          onPress={() => runAction(props.onClose)}
        />
      </Column>
    </Dialog>
  );
}
