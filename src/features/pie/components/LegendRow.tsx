import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountLines } from '@/src/components/common';
import { RADIUS, SPACE } from '@/src/constants/tokens';
import { useServices } from '@/src/hooks/useServices';
import type { LegendLine } from '../hooks/useLegend';

export function LegendRow({ line }: { line: LegendLine }): ReactElement {
  const { decimalSign } = useServices().formats.numbers;
  const { slice } = line;
  return (
    <View accessible testID="pie-line" style={styles.row}>
      {slice && <View style={[styles.dot, { backgroundColor: slice.color }]} />}
      <View style={styles.words}>
        <AmountLines
          title={line.name}
          value={line}
          notes={slice && [`${slice.permille / 10}%`.replace('.', decimalSign)]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  dot: {
    width: 14,
    height: 14,
    marginLeft: SPACE.lg,
    marginRight: -SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  words: { flex: 1 },
});
