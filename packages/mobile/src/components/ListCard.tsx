import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Card } from './Card';

/** A card that draws a divider between its rows. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <View
          key={row.key}
          style={index > 0 && [styles.divider, { borderColor: colors.border }]}
        >
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  divider: { borderTopWidth: 1 },
});
