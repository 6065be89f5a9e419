import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/design-system/Avatar';
import { Icon } from '@/design-system/Icon';
import { ListRow } from '@/design-system/ListRow';
import { ListSection } from '@/design-system/ListSection';
import { useProfiles } from '@/hooks/profiles';

interface HealthProfileListProps {
  selectedProfileId: string;
  onChange: (profileId: string) => void;
}

export function HealthProfileList({
  selectedProfileId,
  onChange,
}: HealthProfileListProps): ReactNode {
  const { t } = useTranslation();
  const profiles = useProfiles();
  return (
    <View role="radiogroup" aria-label={t('health.owner')}>
      <ListSection title={t('health.owner')} footnote={t('health.ownerFootnote')}>
        {profiles.map(({ id, name, color }) => {
          const isSelected = id === selectedProfileId;
          return (
            <ListRow
              key={id}
              role="radio"
              aria-checked={isSelected}
              title={name}
              leading={<Avatar name={name} color={color} />}
              trailing={
                <Icon icon={isSelected ? CircleCheck : Circle} color="action" size="large" />
              }
              onPress={() => onChange(id)}
            />
          );
        })}
      </ListSection>
    </View>
  );
}
