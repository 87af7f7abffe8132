import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getCountdownParts } from '../../domain/format/formatCountdown';
import type { Occurrence } from '../../domain/schedule/occurrences';
import { useCountdown } from '../../hooks/useCountdown';
import { AppText } from '../AppText';

interface CountdownTextProps {
  occurrence: Occurrence;
}

export function CountdownText({ occurrence }: CountdownTextProps): ReactNode {
  const { hasStarted, remainingMs } = useCountdown(occurrence);
  const countdown = getCountdownParts(remainingMs).join(' ');
  return (
    <AppText variant="bodyStrong" style={styles.digits}>
      {hasStarted ? `Ends in ${countdown}` : countdown}
    </AppText>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
