import CarFront from 'lucide-react-native/icons/car-front';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  FadeIn,
  FadeOut,
  LayoutAnimationConfig,
} from 'react-native-reanimated';
import type { SweepStatus } from '../domain/schedule/status';
import { Chip, type ChipProps } from './Chip';

export const STATUS_CHIPS: Record<SweepStatus, ChipProps> = {
  clear: { icon: CircleCheck, label: 'Clear', tone: 'success' },
  soon: { icon: Clock, label: 'Soon', tone: 'warning' },
  sweeping: { icon: TriangleAlert, label: 'Sweeping now', tone: 'danger' },
  moved: { icon: CarFront, label: 'Moved', tone: 'accent' },
};

/** Cross-fades when `status` changes, but not when it mounts or unmounts. */
export function StatusChip({ status }: { status: SweepStatus }): ReactNode {
  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <View>
        <Animated.View key={status} entering={FadeIn} exiting={FadeOut}>
          <Chip {...STATUS_CHIPS[status]} />
        </Animated.View>
      </View>
    </LayoutAnimationConfig>
  );
}
