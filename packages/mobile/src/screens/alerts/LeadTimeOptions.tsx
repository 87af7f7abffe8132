import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Option, OptionGroup } from '../../components/Option';
import {
  showErrorToast,
  showWriteErrorToast,
} from '../../components/toast/showToast';
import { useServices } from '../../context/DependencyContext';
import { LEAD_MINUTES_OPTIONS } from '../../domain/alerts/alertSettings';
import { formatDuration } from '../../domain/format/formatCountdown';
import { MINUTE_MS } from '../../domain/time';
import { formatLeadTimeLabel } from './formatLeadTimeLabel';

export function LeadTimeOptions({
  leadMinutes,
}: {
  leadMinutes: number[];
}): ReactNode {
  const { settings } = useServices();

  function toggleLeadTime(minutes: number): void {
    if (leadMinutes.every(selected => selected === minutes)) {
      showErrorToast('Keep at least one reminder time.');
    } else {
      settings.toggleLeadTime(minutes).catch(showWriteErrorToast);
    }
  }

  return (
    <OptionGroup>
      {LEAD_MINUTES_OPTIONS.map(minutes => {
        const isSelected = leadMinutes.includes(minutes);
        return (
          <Option
            key={minutes}
            role="checkbox"
            label={formatLeadTimeLabel(minutes)}
            accessibilityLabel={`${formatDuration(minutes * MINUTE_MS)} before`}
            icon={isSelected ? Check : undefined}
            isSelected={isSelected}
            minWidth="23%"
            onPress={() => toggleLeadTime(minutes)}
          />
        );
      })}
    </OptionGroup>
  );
}
