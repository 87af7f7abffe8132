import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTheme } from '../context/ThemeContext';
import { LocationDetailScreen } from '../screens/location-detail/LocationDetailScreen';
import { PhotoScreen } from '../screens/photo/PhotoScreen';
import { EditLocationScreen } from '../screens/review/EditLocationScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';
import { useStatusBarStyle } from './useStatusBarStyle';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator({
  onReady,
}: {
  onReady?: () => void;
}): ReactNode {
  const { colors, colorScheme } = useTheme();
  const statusBarStyle = useStatusBarStyle();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, statusBarStyle }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="EditLocation" component={EditLocationScreen} />
        <Stack.Screen name="LocationDetail" component={LocationDetailScreen} />
        <Stack.Screen
          name="Photo"
          component={PhotoScreen}
          options={{
            animation: 'fade',
            // It would compete with panning a zoomed photo.
            fullScreenGestureEnabled: false,
            statusBarStyle: 'light',
          }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
