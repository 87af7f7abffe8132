import type { Location } from '../domain/location';
import { useStoreState } from './useStoreState';

/** Returns null once the location is deleted. */
export function useLocation(id: string): Location | null {
  const location = useStoreState(state => state.records.get(id)?.location);
  return location?.deletedAt === null ? location : null;
}
