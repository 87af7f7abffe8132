import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconSource } from '../components/Icon';
import { useTheme } from '../context/ThemeContext';
import { usePermissionStatus } from '../hooks/usePermissionStatus';
import { useStoreState } from '../hooks/useStoreState';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { SavedScreen } from '../screens/saved/SavedScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { type Colors, darkColors } from '../theme/colors';
import type { TabParams } from './routes';
import { useNotificationNavigation } from './useNotificationNavigation';

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 56;

export function TabNavigator(): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const isCameraAllowed = usePermissionStatus('camera') === 'granted';
  const opensOnSaved = useStoreState(
    state => state.locations.length > 0 || state.hasUnreadableDataNotice
  );
  useNotificationNavigation();

  function getTabOptions(
    TabIcon: IconSource,
    colors: Colors = theme.colors
  ): BottomTabNavigationOptions {
    return {
      headerShown: false,
      tabBarIcon: ({ color }) => <TabIcon size={24} color={color} />,
      tabBarActiveTintColor: colors.accent,
      tabBarInactiveTintColor: colors.textSecondary,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
      tabBarStyle: {
        height: TAB_BAR_HEIGHT + insets.bottom,
        backgroundColor: colors.background,
        borderColor: colors.border,
      },
    };
  }

  return (
    <Tabs.Navigator
      initialRouteName={opensOnSaved ? 'Saved' : 'Scan'}
      backBehavior="history"
    >
      <Tabs.Screen
        name="Scan"
        component={ScanScreen}
        options={getTabOptions(
          ScanLine,
          isCameraAllowed ? darkColors : theme.colors
        )}
      />
      <Tabs.Screen
        name="Alerts"
        component={AlertsScreen}
        options={getTabOptions(Bell)}
      />
      <Tabs.Screen
        name="Saved"
        component={SavedScreen}
        options={getTabOptions(MapPin)}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={getTabOptions(CircleUserRound)}
      />
    </Tabs.Navigator>
  );
}
