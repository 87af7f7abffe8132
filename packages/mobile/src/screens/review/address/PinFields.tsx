import type { ReactNode } from 'react';
import { ExpandableOptions } from '../../../components/ExpandableOptions';
import { ListCard } from '../../../components/ListCard';
import { Option } from '../../../components/Option';
import { SwitchRow } from '../../../components/SwitchRow';
import { useAdapters } from '../../../context/DependencyContext';
import type { LocationDraft } from '../useLocationDraft';

const US_TIMEZONE_LABELS: Record<string, string> = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
  'America/Puerto_Rico': 'Atlantic',
};

/** A typed address may be far from the position that supplied the pin and the zone. */
export function PinFields({ draft }: { draft: LocationDraft }): ReactNode {
  const { clock } = useAdapters();
  const { lat, timezone } = draft.location;
  const timezones = new Set([
    ...Object.keys(US_TIMEZONE_LABELS),
    clock.getTimezone(),
    timezone,
  ]);
  return (
    <ListCard>
      {draft.draftPosition.position && (
        <SwitchRow
          title="Keep the map pin"
          subtitle="Turn off for an address elsewhere"
          isOn={lat !== null}
          onChange={draft.setHasPin}
        />
      )}
      <ExpandableOptions title="Time zone" value={formatTimezone(timezone)}>
        {[...timezones].map(option => (
          <Option
            key={option}
            role="radio"
            label={formatTimezone(option)}
            isSelected={option === timezone}
            minWidth="48.5%"
            onPress={() => draft.setTimezone(option)}
          />
        ))}
      </ExpandableOptions>
    </ListCard>
  );
}

function formatTimezone(timezone: string): string {
  return (
    US_TIMEZONE_LABELS[timezone] ??
    timezone.replace(/.*\//, '').replaceAll('_', ' ')
  );
}
