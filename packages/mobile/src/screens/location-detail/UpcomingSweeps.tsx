import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/Section';
import { showErrorToast } from '../../components/toast/showToast';
import { useServices } from '../../context/DependencyContext';
import type { Location } from '../../domain/location';
import { getUpcomingOccurrences } from '../../domain/schedule/occurrences';
import { useTimeContext } from '../../hooks/useTimeContext';
import { spacing } from '../../theme/tokens';
import { ScheduleNotes } from './ScheduleNotes';
import { SweepTile } from './SweepTile';

const TITLES = ['Next sweep', 'Next two sweeps', 'Next three sweeps'];

export function UpcomingSweeps({
  location,
}: {
  location: Location;
}): ReactNode {
  const { calendar } = useServices();
  const context = useTimeContext(location.timezone);
  const occurrences = getUpcomingOccurrences(
    location,
    context.now,
    TITLES.length
  );
  const title = TITLES[occurrences.length - 1];
  const startTimeCount = new Set(location.rules.map(rule => rule.startTime))
    .size;

  async function shareCalendar(): Promise<void> {
    try {
      if ((await calendar.shareCalendar(location)) === 'noSweeps') {
        showErrorToast('There’s no sweep here in the next 12 months.');
      }
    } catch {
      showErrorToast('Couldn’t share the calendar file. Try again.');
    }
  }

  if (!title) {
    return null;
  }
  return (
    <Section
      title={title}
      action={{ label: 'Add to calendar', onPress: () => void shareCalendar() }}
    >
      <View style={styles.tiles}>
        {occurrences.map(({ start }) => (
          <SweepTile
            key={start}
            start={start}
            context={context}
            showsTime={startTimeCount > 1}
          />
        ))}
      </View>
      <ScheduleNotes
        location={location}
        occurrences={occurrences}
        context={context}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
