import { PLAN_LIMITS } from '@miska/core/plans/plan';
import Camera from 'lucide-react-native/icons/camera';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LocaleControls } from '@/components/form/LocaleControls';
import { Card } from '@/design-system/Card';
import { IconList } from '@/design-system/IconList';
import { usePreference, useSetPreferences } from '@/hooks/preferences';

import { StepLayout } from './StepLayout';

export function WelcomeStep(): ReactNode {
  const { t } = useTranslation();
  const choices = usePreference('onboardingChoices');
  const setPreferences = useSetPreferences();

  return (
    <StepLayout
      stepNumber={1}
      title={t('onboarding.welcome.title')}
      text={t('onboarding.welcome.text')}
      onContinue={() => setPreferences({ onboardingStep: 'disclaimer' })}
    >
      <LocaleControls
        onChange={(update) =>
          setPreferences({ ...update, onboardingChoices: { ...choices, ...update } })
        }
      />
      <Card>
        <IconList
          items={[
            { icon: Camera, text: t('onboarding.welcome.logging') },
            {
              icon: Users,
              text: t('onboarding.welcome.family', { count: PLAN_LIMITS.free.profileCount }),
            },
            { icon: ShieldCheck, text: t('onboarding.welcome.privacy') },
          ]}
        />
      </Card>
    </StepLayout>
  );
}
