import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Colors } from '../theme/colors';

const TAB_BAR_HEIGHT = 56;

export function useTabBarOptions(colors: Colors): BottomTabNavigationOptions {
  const bottomInset = useSafeAreaInsets().bottom;
  return useMemo(
    () => ({
      tabBarActiveTintColor: colors.accent,
      tabBarInactiveTintColor: colors.textSecondary,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
      tabBarStyle: {
        height: TAB_BAR_HEIGHT + bottomInset,
        backgroundColor: colors.background,
        borderColor: colors.border,
      },
    }),
    [bottomInset, colors]
  );
}
