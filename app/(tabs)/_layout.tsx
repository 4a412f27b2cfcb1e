import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { space, typeScale } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

const TABS = [
  { name: 'index', title: 'Wallet', icon: 'wallet' },
  { name: 'reminders', title: 'Reminders', icon: 'notifications' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
] as const;

const BAR_HEIGHT = 60;

export default function TabsLayout(): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.brand,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...typeScale.caption, fontFamily: 'System' },
        tabBarAllowFontScaling: false,
        tabBarStyle: {
          height: BAR_HEIGHT + bottom,
          paddingTop: space.xs,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? 'brand' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
