import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { shadows, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { TextButton } from '../TextButton';
import type { ToastProps } from './showToast';

/** Clears the tab bar. */
const BOTTOM_OFFSET = 72;

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : 200 }}
    />
  );
}

function renderToast({
  type,
  text1,
  isVisible,
  hide,
  props: { onUndo },
}: ToastConfigParams<ToastProps>): ReactNode {
  const isError = type === 'error';
  return (
    <Card aria-hidden={!isVisible} style={styles.toast}>
      <Icon
        source={isError ? CircleAlert : CircleCheck}
        color={isError ? 'danger' : 'success'}
      />
      <AppText variant="label" style={styles.message}>
        {text1}
      </AppText>
      {onUndo && isVisible && (
        <TextButton
          label="Undo"
          onPress={() => {
            hide();
            onUndo();
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
