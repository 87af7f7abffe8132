import { hasAlertsEnabled } from '../../domain/alerts/alertOccurrences';
import type { StoreChanges, StoreState } from '../../store/Store';

/**
 * Adds a notice for each location whose alerts a merge turns off. The later
 * record wins as a whole, so even a rename on another device can do that.
 */
export function addAlertsDisabledNotice(
  state: StoreState,
  changes: StoreChanges
): StoreChanges {
  const { upsertedRecords = [], removedRecordIds = [] } = changes;
  const disabledIds = upsertedRecords
    .filter(({ location }) => !hasAlertsEnabled(location))
    .map(({ location }) => location.id);
  const nicknames = [...disabledIds, ...removedRecordIds].flatMap(id => {
    const previous = state.records.get(id)?.location;
    return previous && hasAlertsEnabled(previous) ? previous.nickname : [];
  });
  if (nicknames.length === 0) {
    return changes;
  }
  const remotelyDisabledNicknames = [
    ...new Set([...state.remotelyDisabledNicknames, ...nicknames]),
  ];
  return { ...changes, remotelyDisabledNicknames };
}
