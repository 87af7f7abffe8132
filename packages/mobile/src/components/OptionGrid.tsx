import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OPTION_GAP } from './Option';

/** Aligns options in four columns. A cell widens if large text needs it to. */
export function OptionGrid({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.grid}>
      {Children.map(children, option => (
        <View style={styles.cell}>{option}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -OPTION_GAP / 2 },
  // Slightly under a quarter, so that rounding never wraps the fourth cell.
  cell: { minWidth: '24.95%', padding: OPTION_GAP / 2 },
});
