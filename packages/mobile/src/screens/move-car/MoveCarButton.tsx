import CarFront from 'lucide-react-native/icons/car-front';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { showWriteErrorToast } from '../../components/toast/showToast';
import { useServices } from '../../context/DependencyContext';
import type { LocationStatus } from '../../domain/schedule/status';
import { MoveCarSheets } from './MoveCarSheets';
import { useMoveCarFlow } from './useMoveCarFlow';

interface MoveCarButtonProps {
  locationStatus: LocationStatus;
  variant: 'primary' | 'secondary' | 'inverse';
}

/** "I've moved my car" with the sheets that follow it, or "Undo" while Moved. */
export function MoveCarButton({
  locationStatus,
  variant,
}: MoveCarButtonProps): ReactNode {
  const { locations } = useServices();
  const flow = useMoveCarFlow();
  const { location, status } = locationStatus;

  function undoMove(): void {
    locations.undoMoved(location.id).catch(showWriteErrorToast);
  }

  return (
    <>
      {status === 'moved' ? (
        <Button
          label="Undo"
          icon={Undo2}
          variant={variant}
          onPress={undoMove}
        />
      ) : (
        <Button
          label="I’ve moved my car"
          icon={CarFront}
          variant={variant}
          onPress={() => flow.startMove(locationStatus)}
        />
      )}
      <MoveCarSheets flow={flow} />
    </>
  );
}
