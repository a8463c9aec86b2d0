import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/src/constants/tokens';

/** Chips side by side, on as many lines as they need. */
export function ChipRow(props: Pick<ViewProps, 'children'>): ReactElement {
  return <View style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
