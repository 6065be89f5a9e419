import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Introduction } from '@/components/layout/Introduction';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/design-system/Button';
import { useAndroidBack } from '@/design-system/use-android-back';

const STEP_COUNT = 3;

interface StepLayoutProps {
  stepNumber: number;
  title: string;
  text: string;
  /** Pinned above Continue, so that what enables the button is always in view. */
  requiredControl?: ReactNode;
  canContinue?: boolean;
  onContinue: () => void;
  onBack?: () => void;
  children: ReactNode;
}

export function StepLayout({
  stepNumber,
  title,
  text,
  requiredControl,
  canContinue = true,
  onContinue,
  onBack,
  children,
}: StepLayoutProps): ReactNode {
  const { t } = useTranslation();
  useAndroidBack(onBack);
  return (
    <Screen
      header={
        onBack && (
          <ScreenHeader
            title={t('onboarding.step', { stepNumber, stepCount: STEP_COUNT })}
            onBack={onBack}
          />
        )
      }
      footer={
        <>
          {requiredControl}
          <Button label={t('common.continue')} isDisabled={!canContinue} onPress={onContinue} />
        </>
      }
    >
      <Introduction hasLogo={!onBack} title={title} text={text} />
      {children}
    </Screen>
  );
}
