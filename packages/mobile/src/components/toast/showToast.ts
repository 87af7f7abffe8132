import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastPosition } from 'react-native-toast-message';

export interface ToastProps {
  onUndo?: () => void;
}

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 8_000;

export function showSuccessToast(
  message: string,
  props: ToastProps = {}
): void {
  const visibilityTime = props.onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: 'success', text1: message, props, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(
  message: string,
  position: ToastPosition = 'bottom'
): void {
  Toast.show({
    type: 'error',
    position,
    text1: message,
    visibilityTime: LONG_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showWriteErrorToast(): void {
  showErrorToast(
    'That change wasn’t saved. Free up some space on your phone and try again.'
  );
}
