import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressRing } from '../../components/countdown/ProgressRing';
import { useTheme } from '../../context/ThemeContext';

/** Continues the native launch screen while storage loads, as after a retry. */
export function LaunchScreen(): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening CurbClock"
      style={[styles.screen, { backgroundColor: colors.primary }]}
    >
      <ProgressRing fraction={0.75} color="onFill" trackColor="onFillTrack">
        <AppText variant="title" color="onFill" allowFontScaling={false}>
          P
        </AppText>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
