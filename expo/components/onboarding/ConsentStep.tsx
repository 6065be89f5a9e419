import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentDetails } from '@/components/ai/ConsentDetails';
import { DOUBLE_TAP_INTERVAL_MS } from '@/components/form/use-double-tap-guard';
import { Card } from '@/design-system/Card';
import { ListSection } from '@/design-system/ListSection';
import { SwitchRow } from '@/design-system/SwitchRow';
import { usePreference, useSetPreferences } from '@/hooks/preferences';

import { StepLayout } from './StepLayout';

export function ConsentStep(): ReactNode {
  const { t } = useTranslation();
  const [hasConsent, setHasConsent] = useState(false);
  const choices = usePreference('onboardingChoices');
  const setPreferences = useSetPreferences();

  // The previous step's Continue has the same position, so a double tap would skip this step.
  const [isDoubleTapPossible, setIsDoubleTapPossible] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDoubleTapPossible(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  function completeOnboarding(): void {
    const aiConsentAt = hasConsent ? new Date().toISOString() : null;
    setPreferences({ onboardingStep: 'complete', onboardingChoices: { ...choices, aiConsentAt } });
  }

  return (
    <StepLayout
      stepNumber={3}
      title={t('onboarding.consent.title')}
      text={t('onboarding.consent.text')}
      canContinue={hasConsent || !isDoubleTapPossible}
      onContinue={completeOnboarding}
      onBack={() => setPreferences({ onboardingStep: 'disclaimer' })}
    >
      <ListSection>
        <SwitchRow title={t('ai.consent.toggle')} isOn={hasConsent} onChange={setHasConsent} />
      </ListSection>
      <Card>
        <ConsentDetails />
      </Card>
    </StepLayout>
  );
}
