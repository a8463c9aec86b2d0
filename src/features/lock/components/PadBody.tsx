import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PageBody } from '@/src/components/layout';
import { SPACE } from '@/src/constants/tokens';

/** A page's body with the pad in its middle. It scrolls on a small phone. */
export function PadBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <PageBody>
      <View style={styles.middle}>{children}</View>
    </PageBody>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: SPACE.lg },
});
