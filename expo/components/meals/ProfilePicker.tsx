import type { Profile } from '@miska/core/profiles/profile';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar } from '@/design-system/Avatar';
import { Icon } from '@/design-system/Icon';
import { Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { radii, spacing } from '@/design-system/tokens';
import { Touchable } from '@/design-system/Touchable';
import { useColors } from '@/design-system/use-colors';

/** At font scale 1, four options fit on a 320-point screen. */
const OPTION_WIDTH = 68;

interface ProfilePickerProps {
  role: 'radio' | 'checkbox';
  profiles: readonly Profile[];
  selectedIds: readonly string[];
  onPress: (profileId: string) => void;
}

export function ProfilePicker({
  role,
  profiles,
  selectedIds,
  onPress,
}: ProfilePickerProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <Row align="flex-start" canWrap style={styles.options}>
      {profiles.map(({ id, name, color }) => {
        const isSelected = selectedIds.includes(id);
        return (
          <Touchable
            key={id}
            role={role}
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onPress(id)}
            style={[styles.option, { width: OPTION_WIDTH * fontScale }]}
          >
            <View>
              <Avatar name={name} color={color} isSelected={isSelected} />
              {isSelected && (
                <View style={[styles.badge, { backgroundColor: colors.action }]}>
                  <Icon icon={Check} color="onAction" size="small" />
                </View>
              )}
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'text' : 'textSecondary'}
              numberOfLines={1}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  options: { padding: spacing.sm },
  option: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  badge: { position: 'absolute', right: -2, bottom: -2, padding: 1, borderRadius: radii.full },
});
