import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import type { IconSource } from '../components/Icon';
import { useTheme } from '../context/ThemeContext';
import { useStoreState } from '../hooks/useStoreState';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { SavedScreen } from '../screens/saved/SavedScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import type { TabParams } from './routes';
import { useNotificationNavigation } from './useNotificationNavigation';
import { useTabBarOptions } from './useTabBarOptions';

const Tabs = createBottomTabNavigator<TabParams>();

function getTabOptions(TabIcon: IconSource): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color }) => <TabIcon size={24} color={color} /> };
}

export function TabNavigator(): ReactNode {
  const tabBarOptions = useTabBarOptions(useTheme().colors);
  const opensOnSaved = useStoreState(
    state => state.locations.length > 0 || state.hasUnreadableDataNotice
  );
  useNotificationNavigation();

  return (
    <Tabs.Navigator
      initialRouteName={opensOnSaved ? 'Saved' : 'Scan'}
      backBehavior="history"
      screenOptions={{ headerShown: false, ...tabBarOptions }}
    >
      <Tabs.Screen
        name="Scan"
        component={ScanScreen}
        options={getTabOptions(ScanLine)}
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
