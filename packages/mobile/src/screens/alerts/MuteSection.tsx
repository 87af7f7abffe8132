import type { ReactNode } from 'react';
import { PagedListCard } from '../../components/PagedListCard';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { showWriteErrorToast } from '../../components/toast/showToast';
import { useServices } from '../../context/DependencyContext';
import type { Location } from '../../domain/location';
import { useStoreState } from '../../hooks/useStoreState';

export function MuteSection(): ReactNode {
  const services = useServices();
  const locations = useStoreState(state => state.locations);

  function setMuted({ id }: Location, muted: boolean): void {
    services.locations.updateLocation(id, { muted }).catch(showWriteErrorToast);
  }

  if (locations.length === 0) {
    return null;
  }
  return (
    <Section title="Mute a spot">
      <PagedListCard
        items={[...locations].sort(
          (a, b) => Number(b.parkedHere) - Number(a.parkedHere)
        )}
        initialCount={10}
        renderItem={location => (
          <SwitchRow
            key={location.id}
            title={location.nickname}
            subtitle={describeMuteState(location)}
            accessibilityLabel={`Mute ${location.nickname}`}
            isOn={location.muted}
            onChange={isMuted => setMuted(location, isMuted)}
          />
        )}
      />
    </Section>
  );
}

function describeMuteState({ muted, parkedHere }: Location): string {
  if (muted) {
    return 'Muted';
  }
  return parkedHere ? 'Parked here' : 'Not parked here';
}
