import { trigger } from 'react-native-haptic-feedback';
import type { HapticFeedback } from '../HapticFeedback';

export const nativeHapticFeedback: HapticFeedback = {
  playSuccess: () => trigger('notificationSuccess'),
};
