import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While mounted, Android's back button calls `onPress` instead of navigating. */
export function useAndroidBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      }
    );
    return () => subscription.remove();
  }, [onPress]);
}
