import type { ReactNode } from 'react';

import { usePreference } from '@/hooks/preferences';

import { ConsentStep } from './ConsentStep';
import { DisclaimerStep } from './DisclaimerStep';
import { WelcomeStep } from './WelcomeStep';

export function OnboardingScreen(): ReactNode {
  const step = usePreference('onboardingStep');
  switch (step) {
    case 'welcome':
      return <WelcomeStep />;
    case 'disclaimer':
      return <DisclaimerStep />;
    // The last step stays on screen during the transition to Sign-in.
    case 'consent':
    case 'complete':
      return <ConsentStep />;
  }
}
