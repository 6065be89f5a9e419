import { Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import Soup from 'lucide-react-native/icons/soup';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast } from '@/design-system/Toast';
import { typography } from '@/design-system/tokens';
import { useColors } from '@/design-system/use-colors';
import { useDrafts } from '@/hooks/meals';
import { useActiveProfile } from '@/providers/contexts';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: 'index', titleKey: 'common.tabs.today', Glyph: Soup },
  { name: 'history', titleKey: 'common.tabs.history', Glyph: CalendarDays },
  { name: 'progress', titleKey: 'common.tabs.progress', Glyph: ChartColumn },
  { name: 'coach', titleKey: 'common.tabs.coach', Glyph: MessageCircle },
  { name: 'settings', titleKey: 'common.tabs.settings', Glyph: Settings },
] as const;

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const draftCount = useDrafts(useActiveProfile().id).length;
  const badgeOptions = {
    tabBarBadge: draftCount,
    tabBarAccessibilityLabel: `${t('common.tabs.today')}, ${t('today.draftCount', { count: draftCount })}`,
  };

  return (
    <Tabs
      screenListeners={{ tabPress: hideToast }}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        // Five enlarged labels do not fit the bar.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...typography.micro, fontFamily: 'System' },
        tabBarBadgeStyle: { color: colors.card },
      }}
    >
      {TABS.map(({ name, titleKey, Glyph }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: t(titleKey),
            tabBarIcon: ({ color }) => <Glyph color={color} />,
            ...(name === 'index' && draftCount > 0 && badgeOptions),
          }}
        />
      ))}
    </Tabs>
  );
}
