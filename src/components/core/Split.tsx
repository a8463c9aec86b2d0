import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/src/constants/tokens';

/** Words at the start of a line and a figure at its end. A long figure takes a line of its own. */
export function Split({ children, end }: { children: ReactNode; end: ReactNode }): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.words}>{children}</View>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
