import type { Profile } from '@miska/core/profiles/profile';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/design-system/Avatar';
import { Icon } from '@/design-system/Icon';
import { IconButton } from '@/design-system/IconButton';
import { Column, Row } from '@/design-system/Layout';
import { ListRow } from '@/design-system/ListRow';
import { spacing } from '@/design-system/tokens';
import { useIsCompact } from '@/design-system/use-is-compact';
import { useCurrentTargets } from '@/hooks/goals';
import { useSetPreferences } from '@/hooks/preferences';
import { useActiveProfile, useFormatter } from '@/providers/contexts';

export function ProfileRow({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const isCompact = useIsCompact();
  const setPreferences = useSetPreferences();
  const isActive = useActiveProfile().id === profile.id;
  const { kcal } = useCurrentTargets(profile.id);
  const goalText = t('profiles.goals.perDay', { amount: formatAmount(kcal, 'kcal') });

  return (
    <Row style={styles.row}>
      <Column flex={1}>
        <ListRow
          role="radio"
          aria-checked={isActive}
          leading={<Avatar name={profile.name} color={profile.color} isSelected={isActive} />}
          title={profile.name}
          subtitle={kcal > 0 ? goalText : t('profiles.goals.noKcal')}
          trailing={isActive && !isCompact ? <Icon icon={Check} color="action" /> : null}
          onPress={() => setPreferences({ activeProfileId: profile.id })}
        />
      </Column>
      <IconButton
        icon={Pencil}
        color="textSecondary"
        label={t('profiles.edit', { name: profile.name })}
        onPress={() => router.navigate(`/profiles/${profile.id}`)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.sm },
});
