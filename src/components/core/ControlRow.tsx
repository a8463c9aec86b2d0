import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TARGET } from '@/src/constants/tokens';
import { useSetting } from '@/src/hooks/useBook';
import { Glyph } from './Glyph';
import { Label } from './Label';

interface Props {
  icon?: LucideIcon;
  title: string;
  children: ReactNode;
}

/** A menu row whose controls stand beside its title or, if they need the room, under it. */
export function ControlRow({ icon, title, children }: Props): ReactElement {
  const showIcon = useSetting('showMenuIcons');
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        {icon && showIcon && <Glyph icon={icon} tone="accent" />}
        <Label style={styles.words}>{title}</Label>
      </View>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  words: { flexShrink: 1 },
  controls: { flexShrink: 1, flexDirection: 'row' },
});
