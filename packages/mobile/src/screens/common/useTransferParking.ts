import {
  showSuccessToast,
  showWriteErrorToast,
} from '../../components/toast/showToast';
import { useServices } from '../../context/DependencyContext';
import type { Location } from '../../domain/location';

/** Returns a function that parks at `destination`, turns `source` off and offers Undo. It never rejects. */
export function useTransferParking(): (
  source: Location,
  destination: Location
) => Promise<void> {
  const { locations } = useServices();
  return async (source, destination) => {
    try {
      const undoChanges = await locations.transferParking(
        source.id,
        destination.id
      );
      showSuccessToast(
        `Parked at ${destination.nickname}. Alerts for ${source.nickname} are off.`,
        {
          onUndo: () =>
            void locations
              .updateLocations(undoChanges)
              .catch(showWriteErrorToast),
        }
      );
    } catch {
      showWriteErrorToast();
    }
  };
}
