import { useEffect } from 'react';
import { Appearance } from 'react-native';
import type { Preferences } from '../../domain/preferences';

/** Applies `appearance` to the views that the OS draws, such as dialogs. */
export function useNativeAppearance(
  appearance: Preferences['appearance']
): void {
  // An effect, because iOS applies the override only to existing windows.
  useEffect(() => {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance
    );
  }, [appearance]);
}
