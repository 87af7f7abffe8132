import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';
import type { FlashMode } from '../../adapters/CameraPreview';
import { Touchable } from '../../components/Touchable';
import { CameraChip } from './CameraChip';

const FLASH_MODES: Record<FlashMode, { label: string; nextMode: FlashMode }> = {
  off: { label: 'Off', nextMode: 'on' },
  on: { label: 'On', nextMode: 'auto' },
  auto: { label: 'Auto', nextMode: 'off' },
};

interface FlashButtonProps {
  mode: FlashMode;
  onChange: (mode: FlashMode) => void;
}

export function FlashButton({ mode, onChange }: FlashButtonProps): ReactNode {
  const { label, nextMode } = FLASH_MODES[mode];
  return (
    <Touchable
      aria-label={`Flash: ${label}`}
      onPress={() => onChange(nextMode)}
    >
      <CameraChip
        label={label}
        icon={mode === 'off' ? ZapOff : Zap}
        iconColor={mode === 'off' ? 'onFill' : 'flash'}
      />
    </Touchable>
  );
}
