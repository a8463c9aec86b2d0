import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/src/constants/tokens';
import { Label } from './Label';

/** A remark on the screen's background, above or under a card. */
export function SmallPrint({ text }: { text: string }): ReactElement {
  return (
    <Label kind="caption" tone="muted" style={styles.text}>
      {text}
    </Label>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: SPACE.xs } });
