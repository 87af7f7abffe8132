import type { ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { SwitchRow } from '../../components/SwitchRow';

interface KeepLocationsSwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function KeepLocationsSwitch({
  isOn,
  onChange,
}: KeepLocationsSwitchProps): ReactNode {
  return (
    <ListCard>
      <SwitchRow
        title="Keep my spots on this phone"
        subtitle={
          isOn ? 'Your alerts keep working' : 'Otherwise their alerts stop'
        }
        isOn={isOn}
        onChange={onChange}
      />
    </ListCard>
  );
}
