import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/src/constants/tokens';

/** Words at the start of a line and a figure at its end. The words give way first. */
export function Split({ children, end }: { children: ReactNode; end: ReactNode }): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.words}>{children}</View>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1, minWidth: 84 },
});
