import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { formatDate, type TimeContext } from '../../domain/format/formatTime';
import type { Location } from '../../domain/location';
import {
  findSuspensionHolidayName,
  getSkippedSweeps,
} from '../../domain/schedule/holidaySweeps';
import type { Occurrence } from '../../domain/schedule/occurrences';
import { isOutOfSeason } from '../../domain/schedule/season';

interface ScheduleNotesProps {
  location: Location;
  occurrences: Occurrence[];
  context: TimeContext;
}

/** Explains the gaps and doubts among `occurrences`: seasons and holidays. */
export function ScheduleNotes({
  location,
  occurrences,
  context,
}: ScheduleNotesProps): ReactNode {
  const [first] = occurrences;
  const last = occurrences.at(-1);
  if (!first || !last) {
    return null;
  }
  return (
    <>
      {isOutOfSeason(location, first, context.now) && (
        <Banner
          tone="neutral"
          icon={CalendarOff}
          title="Out of season"
          message={`Sweeping starts again on ${formatDate(first.start, context)}.`}
        />
      )}
      {getSkippedSweeps(location, context.now, new Date(last.start)).map(
        ({ occurrence, holidayName }) => (
          <Banner
            key={occurrence.start}
            tone="neutral"
            icon={CalendarOff}
            title={`No sweep on ${formatDate(occurrence.start, context)}`}
            message={`It’s skipped for ${holidayName}.`}
          />
        )
      )}
      {occurrences.map(({ start }) => {
        const holidayName = findSuspensionHolidayName(location, start);
        return holidayName ? (
          <Banner
            key={start}
            tone="warning"
            icon={CalendarClock}
            title="May be suspended"
            message={`${formatDate(start, context)} is ${holidayName}. Some cities still sweep, so we count it as a sweep.`}
          />
        ) : null;
      })}
    </>
  );
}
