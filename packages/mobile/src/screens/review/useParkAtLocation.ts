import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../context/DependencyContext';
import type { Location } from '../../domain/location';
import { useTransferParking } from '../common/useTransferParking';

/** Parks at a location, saving it first if it is new, and then schedules its alerts. */
export function useParkAtLocation(
  previousLocationId: string | undefined
): UseMutationResult<Location, Error, Location> {
  const { alerts, locations, store } = useServices();
  const transferParking = useTransferParking();

  return useMutation({
    mutationFn: async location => {
      await (store.getState().records.has(location.id)
        ? locations.setParkedHere(location.id, true)
        : locations.createLocation(location));

      const previous = store
        .getState()
        .locations.find(({ id }) => id === previousLocationId);
      // Without a move on record, the driver has parked there again since.
      if (previous?.movedForOccurrence) {
        await transferParking(previous, location);
      }
      await alerts.requestPermission();
      return location;
    },
  });
}
