import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SystemSettingsButton } from '@/components/form/SystemSettingsButton';
import { Callout } from '@/design-system/Callout';
import type { VoiceFailureReason } from '@/services/voice/voice-input';

interface VoiceFailureCalloutProps {
  reason: VoiceFailureReason;
}

export function VoiceFailureCallout({ reason }: VoiceFailureCalloutProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Callout icon={MicOff} tone="danger" text={t(`logMeal.voice.failures.${reason}`)}>
      {reason === 'permissionDenied' && <SystemSettingsButton />}
    </Callout>
  );
}
