import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTheme } from '../../context/ThemeContext';
import type { TabScreenProps } from '../../navigation/routes';
import { useStatusBarStyle } from '../../navigation/useStatusBarStyle';
import { useTabBarOptions } from '../../navigation/useTabBarOptions';
import { darkColors } from '../../theme/colors';

/** Styles the tab bar and the status bar for a dark background while the camera shows. */
export function useCameraBars(
  navigation: TabScreenProps<'Scan'>['navigation'],
  isCameraShown: boolean
): void {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const themeStatusBarStyle = useStatusBarStyle();
  const tabBarOptions = useTabBarOptions(isCameraShown ? darkColors : colors);
  const statusBarStyle =
    isCameraShown && isFocused ? 'light' : themeStatusBarStyle;

  useLayoutEffect(() => {
    navigation.setOptions(tabBarOptions);
    navigation.getParent()?.setOptions({ statusBarStyle });
  }, [navigation, statusBarStyle, tabBarOptions]);
}
