import Send from 'lucide-react-native/icons/send';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentDetails } from '@/components/ai/ConsentDetails';
import { Button } from '@/design-system/Button';
import { IconTile } from '@/design-system/IconTile';
import { ListRow } from '@/design-system/ListRow';
import { ListSection } from '@/design-system/ListSection';
import { Sheet } from '@/design-system/Sheet';
import { SwitchRow } from '@/design-system/SwitchRow';
import { useAccount, useSetAiConsent } from '@/hooks/account';

export function AiConsentSection(): ReactNode {
  const { t } = useTranslation();
  const hasConsent = useAccount().aiConsentAt !== null;
  const { mutate: setAiConsent } = useSetAiConsent();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListSection
        title={t('settings.sections.ai')}
        footnote={hasConsent ? t('settings.ai.allowed') : t('settings.ai.notAllowed')}
      >
        <SwitchRow
          title={t('ai.consent.toggle')}
          leading={<IconTile icon={Sparkles} color="ai" />}
          isOn={hasConsent}
          onChange={setAiConsent}
        />
        <ListRow
          title={t('settings.ai.details')}
          leading={<IconTile icon={Send} color="ai" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListSection>
      <Sheet
        isVisible={isSheetOpen}
        title={t('settings.ai.details')}
        onDismiss={() => setIsSheetOpen(false)}
      >
        <ConsentDetails />
        <Button
          label={t('common.done')}
          variant="secondary"
          onPress={() => setIsSheetOpen(false)}
        />
      </Sheet>
    </>
  );
}
