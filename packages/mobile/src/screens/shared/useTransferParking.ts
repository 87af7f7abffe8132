import {
  showSuccessToast,
  showWriteErrorToast,
} from '../../components/toast/showToast';
import { useServices } from '../../context/DependencyContext';
import type { Location } from '../../domain/location';

/** Returns a function that parks at `to`, turns `from` off and offers Undo. It never rejects. */
export function useTransferParking(): (
  from: Location,
  to: Location
) => Promise<void> {
  const { locations } = useServices();
  return async (from, to) => {
    try {
      const undoChanges = await locations.transferParking(from.id, to.id);
      showSuccessToast(
        `Parked at ${to.nickname}. Alerts for ${from.nickname} are off.`,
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
