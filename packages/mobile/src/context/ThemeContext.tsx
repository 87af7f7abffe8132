import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
} from 'react';
import { useColorScheme } from 'react-native';
import { useStoreState } from '../hooks/useStoreState';
import { type Colors, darkColors, lightColors } from '../theme/colors';

interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
}

const LIGHT_THEME: Theme = { colorScheme: 'light', colors: lightColors };
const DARK_THEME: Theme = { colorScheme: 'dark', colors: darkColors };

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const appearance = useStoreState(state => state.preferences.appearance);
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
