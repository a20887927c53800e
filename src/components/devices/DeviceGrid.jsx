import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';

/** Lays out cards in two columns, or in one when the text is large. */
export function DeviceGrid({ children }) {
  const width = useHasLargeText() ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {Children.map(children, (card) => (
        <View style={[styles.cell, { width }]}>{card}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  cell: { padding: SPACING.md / 2 },
});
