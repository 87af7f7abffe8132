import { useTheme } from '../context/ThemeContext';

/** Returns the native stack's `statusBarStyle`. iOS 27 ignores React Native's `StatusBar`. */
export function useStatusBarStyle(): 'light' | 'dark' {
  return useTheme().colorScheme === 'dark' ? 'light' : 'dark';
}
