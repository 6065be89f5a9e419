import type { Profile } from '@miska/core/profiles/profile';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';

import { Avatar } from '@/design-system/Avatar';
import { IconButton } from '@/design-system/IconButton';
import { Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { radii, spacing, TITLE_MAX_FONT_SCALE } from '@/design-system/tokens';
import { Touchable } from '@/design-system/Touchable';
import { useColors } from '@/design-system/use-colors';
import { useDrafts } from '@/hooks/meals';
import { useSetPreferences } from '@/hooks/preferences';
import { useProfiles } from '@/hooks/profiles';
import { useActiveProfile } from '@/providers/contexts';

import { useScrollToSelected } from './use-scroll-to-selected';

interface ProfileOptionProps {
  profile: Profile;
  onLayout: (layout: LayoutRectangle) => void;
}

function ProfileOption({ profile, onLayout }: ProfileOptionProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isActive = useActiveProfile().id === profile.id;
  const setPreferences = useSetPreferences();
  const draftCount = useDrafts(profile.id).length;
  // The active profile's drafts are in the list and in the tab's badge.
  const hasBadge = !isActive && draftCount > 0;

  return (
    <Touchable
      role="radio"
      aria-label={profile.name}
      aria-checked={isActive}
      aria-valuetext={hasBadge ? t('today.draftCount', { count: draftCount }) : undefined}
      onPress={() => setPreferences({ activeProfileId: profile.id })}
      onLayout={(event) => onLayout(event.nativeEvent.layout)}
      style={styles.option}
    >
      <View>
        <Avatar name={profile.name} color={profile.color} isSelected={isActive} />
        {hasBadge && (
          <View style={[styles.badge, { backgroundColor: colors.ai, borderColor: colors.page }]} />
        )}
      </View>
      <Text
        variant={isActive ? 'captionStrong' : 'caption'}
        color={isActive ? 'text' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
        style={styles.name}
      >
        {profile.name}
      </Text>
    </Touchable>
  );
}

export function ProfileSwitcher(): ReactNode {
  const { t } = useTranslation();
  const profiles = useProfiles();
  const { scrollViewProps, storeItemLayout } = useScrollToSelected(useActiveProfile().id);
  return (
    <Row align="flex-start" style={styles.bar}>
      <ScrollView {...scrollViewProps} horizontal showsHorizontalScrollIndicator={false}>
        <Row role="radiogroup" aria-label={t('today.activeProfile')} style={styles.options}>
          {profiles.map((profile) => (
            <ProfileOption
              key={profile.id}
              profile={profile}
              onLayout={(layout) => storeItemLayout(profile.id, layout)}
            />
          ))}
        </Row>
      </ScrollView>
      <IconButton
        icon={Users}
        color="textSecondary"
        label={t('today.manageProfiles')}
        onPress={() => router.navigate('/profiles')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.sm, paddingRight: spacing.sm },
  options: { paddingLeft: spacing.sm },
  option: { alignItems: 'center', paddingHorizontal: spacing.sm },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 16,
    height: 16,
    borderWidth: 2,
    borderRadius: radii.full,
  },
  name: { maxWidth: 96 },
});
