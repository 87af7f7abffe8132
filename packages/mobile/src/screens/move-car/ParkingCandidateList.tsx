import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { PagedListCard } from '../../components/PagedListCard';
import { Section } from '../../components/Section';
import { STATUS_CHIPS } from '../../components/StatusChip';
import { useAdapters } from '../../context/DependencyContext';
import { formatDuration } from '../../domain/format/formatCountdown';
import type { Location } from '../../domain/location';
import { formatDistance } from '../../domain/parking/distance';
import { rankParkingCandidates } from '../../domain/parking/parkingCandidates';
import { usePermissionStatus } from '../../hooks/usePermissionStatus';
import { useRenderEachMinute } from '../../hooks/useRenderEachMinute';
import { useStoreState } from '../../hooks/useStoreState';

interface ParkingCandidateListProps {
  excludedLocationId: string;
  onSelect: (location: Location) => void;
}

export function ParkingCandidateList({
  excludedLocationId,
  onSelect,
}: ParkingCandidateListProps): ReactNode {
  const { clock, positionProvider } = useAdapters();
  const locations = useStoreState(state => state.locations);
  const otherLocations = locations.filter(
    ({ id }) => id !== excludedLocationId
  );
  const isLocationAllowed = usePermissionStatus('location') === 'granted';
  const { data: position = null } = useQuery({
    queryKey: ['reparkingPosition'],
    queryFn: () => positionProvider.getCurrentPosition(),
    enabled: isLocationAllowed && otherLocations.length > 0,
  });
  useRenderEachMinute();

  if (otherLocations.length === 0) {
    return null;
  }
  return (
    <Section title="Or pick a saved spot">
      <PagedListCard
        items={rankParkingCandidates(otherLocations, position, clock.getNow())}
        initialCount={4}
        renderItem={({ location, status, freeDurationMs, distanceMeters }) => {
          const { icon, tone } = STATUS_CHIPS[status];
          return (
            <ListRow
              key={location.id}
              title={location.nickname}
              subtitle={describeFreeDuration(freeDurationMs)}
              accessibilityHint="Parks here"
              leading={<IconBadge icon={icon} tone={tone} />}
              trailing={
                distanceMeters !== null && (
                  <AppText variant="secondary">
                    {formatDistance(distanceMeters)}
                  </AppText>
                )
              }
              onPress={() => onSelect(location)}
            />
          );
        }}
      />
    </Section>
  );
}

function describeFreeDuration(durationMs: number): string {
  if (durationMs === Infinity) {
    return 'No upcoming sweeps';
  }
  return durationMs === 0
    ? 'Sweeping now'
    : `No sweeping for ${formatDuration(durationMs).replace(' ', '\u00a0')}`;
}
