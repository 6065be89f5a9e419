import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DisclaimerDetails } from '@/components/legal/DisclaimerDetails';
import { CheckboxRow } from '@/design-system/CheckboxRow';
import { usePreference, useSetPreferences } from '@/hooks/preferences';

import { StepLayout } from './StepLayout';

export function DisclaimerStep(): ReactNode {
  const { t } = useTranslation();
  const isAccepted = usePreference('disclaimerAcceptedAt') !== null;
  const setPreferences = useSetPreferences();

  return (
    <StepLayout
      stepNumber={2}
      title={t('onboarding.disclaimer.title')}
      text={t('onboarding.disclaimer.text')}
      requiredControl={
        <CheckboxRow
          title={t('onboarding.disclaimer.accept')}
          isChecked={isAccepted}
          onChange={(isChecked) =>
            setPreferences({ disclaimerAcceptedAt: isChecked ? new Date().toISOString() : null })
          }
        />
      }
      canContinue={isAccepted}
      onContinue={() => setPreferences({ onboardingStep: 'consent' })}
      onBack={() => setPreferences({ onboardingStep: 'welcome' })}
    >
      <DisclaimerDetails />
    </StepLayout>
  );
}
