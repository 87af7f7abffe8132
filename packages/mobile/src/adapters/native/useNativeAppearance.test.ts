import { renderHook } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { useNativeAppearance } from './useNativeAppearance';

function renderWithDarkAppearance() {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const { rerender } = renderHook(useNativeAppearance, {
    initialProps: 'dark',
  });
  return { setColorScheme, rerender };
}

test('overrides the color scheme with the chosen appearance', () => {
  const { setColorScheme } = renderWithDarkAppearance();

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('removes the override for the system appearance', () => {
  const { setColorScheme, rerender } = renderWithDarkAppearance();

  rerender('system');

  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});
