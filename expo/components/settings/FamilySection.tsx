import Gem from 'lucide-react-native/icons/gem';
import Ruler from 'lucide-react-native/icons/ruler';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/design-system/ListSection';
import { usePlan, useRemainingAiActionCount } from '@/hooks/account';
import { useProfiles } from '@/hooks/profiles';
import { useActiveProfile } from '@/providers/contexts';

import { LinkRow } from './LinkRow';

export function FamilySection(): ReactNode {
  const { t } = useTranslation();
  const profiles = useProfiles();
  const activeProfile = useActiveProfile();
  const plan = usePlan();
  const remainingActionCount = useRemainingAiActionCount();

  return (
    <ListSection>
      <LinkRow
        icon={Users}
        title={t('settings.profiles')}
        subtitle={profiles.map((profile) => profile.name).join(', ')}
        href="/profiles"
      />
      <LinkRow
        icon={Ruler}
        title={t('settings.measurements')}
        subtitle={activeProfile.name}
        href="/measurements"
      />
      <LinkRow
        icon={Gem}
        title={t(`settings.plans.${plan}`)}
        subtitle={t('ai.actionsLeft', { count: remainingActionCount })}
        href="/paywall"
      />
    </ListSection>
  );
}
