import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ProgressRing } from './ProgressRing';
import { Icon } from '../Icon';
import type { ColorName } from '../../theme/colors';

/** Replaces the countdown when the car does not have to be moved. */
export function CompletedRing({ color }: { color: ColorName }): ReactNode {
  return (
    <ProgressRing fraction={1} color={color}>
      <Icon source={Check} size={36} color={color} />
    </ProgressRing>
  );
}
