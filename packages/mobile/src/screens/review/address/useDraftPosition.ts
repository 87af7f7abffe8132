import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useAdapters, useServices } from '../../../context/DependencyContext';
import type { Position } from '../../../domain/position';

export interface DraftPosition {
  position: Position | null;
  isApproximate: boolean;
  isLocating: boolean;
  /** The last request was denied or timed out. */
  hasFailed: boolean;
  locateDevice: () => void;
}

interface DraftPositionOptions {
  /** From the photo or the saved location. */
  knownPosition: Position | null;
  shouldLocateOnMount: boolean;
}

export function useDraftPosition({
  knownPosition,
  shouldLocateOnMount,
}: DraftPositionOptions): DraftPosition {
  const { positionProvider } = useAdapters();
  const { permissions } = useServices();
  const { data, isFetching, isFetched, refetch } = useQuery({
    queryKey: ['draftPosition', useId()],
    enabled: shouldLocateOnMount,
    queryFn: async () =>
      (await permissions.requestPermission('location')) === 'granted'
        ? positionProvider.getCurrentPosition()
        : null,
  });
  return {
    position: data ?? knownPosition,
    isApproximate: data?.isApproximate ?? false,
    isLocating: isFetching,
    hasFailed: isFetched && !isFetching && !data,
    locateDevice: () => void refetch(),
  };
}
