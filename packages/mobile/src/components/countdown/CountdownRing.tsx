import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatDuration,
  getCountdownParts,
} from '../../domain/format/formatCountdown';
import type { Occurrence } from '../../domain/schedule/occurrences';
import { SOON_THRESHOLD_MS } from '../../domain/schedule/status';
import { useCountdown } from '../../hooks/useCountdown';
import type { ColorName } from '../../theme/colors';
import { AppText } from '../AppText';
import { ProgressRing } from './ProgressRing';

/** "42:10" fills the ring at this text scale. */
const MAX_FONT_SCALE = 1.15;

interface CountdownRingProps {
  occurrence: Occurrence;
  color: ColorName;
  isOnFill?: boolean;
}

/** Drains over the last 24 hours before a sweep, then again over the sweep. */
export function CountdownRing({
  occurrence,
  color,
  isOnFill = false,
}: CountdownRingProps): ReactNode {
  const { hasStarted, remainingMs } = useCountdown(occurrence);
  const totalMs = hasStarted
    ? Date.parse(occurrence.end) - Date.parse(occurrence.start)
    : SOON_THRESHOLD_MS;
  const suffix = hasStarted ? 'to go' : 'left';
  const [majorPart, minorPart = suffix] = getCountdownParts(remainingMs);

  return (
    // The label omits seconds, so that a screen reader is not interrupted on each tick.
    <View
      accessible
      role="img"
      aria-label={`${formatDuration(remainingMs)} ${suffix}`}
    >
      <View aria-hidden>
        <ProgressRing
          fraction={Math.min(1, remainingMs / totalMs)}
          color={color}
          trackColor={isOnFill ? 'onFillTrack' : 'border'}
        >
          <AppText
            variant={majorPart?.includes(':') ? 'rowTitle' : 'subheading'}
            color={isOnFill ? 'onFill' : 'text'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.digits}
          >
            {majorPart}
          </AppText>
          <AppText
            variant="chip"
            color={isOnFill ? 'onFillSecondary' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.digits}
          >
            {minorPart}
          </AppText>
        </ProgressRing>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
