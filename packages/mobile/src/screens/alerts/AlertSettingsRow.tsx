import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { IconBadge } from '../../components/IconBadge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import type { AlertSettings } from '../../domain/alerts/alertSettings';
import { formatList } from '../../domain/format/formatList';
import { formatTimeRange } from '../../domain/format/formatRule';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useStoreState } from '../../hooks/useStoreState';
import { formatLeadTimeLabel } from './formatLeadTimeLabel';

export function AlertSettingsRow({
  onPress,
}: {
  onPress: () => void;
}): ReactNode {
  const settings = useStoreState(state => state.alertSettings);
  const separator = useIsCompactLayout() ? '\n' : ' · ';
  return (
    <ListCard>
      <ListRow
        title="Alert settings"
        subtitle={describeSettings(settings).join(separator)}
        leading={<IconBadge icon={SlidersHorizontal} />}
        onPress={onPress}
      />
    </ListCard>
  );
}

function describeSettings({
  leadMinutes,
  quietStart,
  quietEnd,
  sound,
}: AlertSettings): string[] {
  const leadTimes = [...leadMinutes]
    .sort((a, b) => b - a)
    .map(formatLeadTimeLabel);
  const parts = [`${formatList(leadTimes, 'and')} before`];
  if (quietStart && quietEnd) {
    parts.push(
      `Quiet ${formatTimeRange(quietStart, quietEnd).replaceAll(':00', '')}`
    );
  }
  if (!sound) {
    parts.push('Silent');
  }
  return parts;
}
