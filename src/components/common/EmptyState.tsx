import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/src/constants/tokens';
import { makeStyles } from '@/src/hooks/useLook';
import { Glyph, Label } from '../core';

interface Props {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  hint: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Glyph icon={icon} size={28} tone="accent" />
      </View>
      <Label kind="heading" style={styles.centred}>
        {title}
      </Label>
      <Label kind="caption" tone="muted" style={styles.centred}>
        {hint}
      </Label>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  state: { flexGrow: 1, justifyContent: 'center', gap: SPACE.sm, padding: SPACE.xl },
  disc: {
    alignSelf: 'center',
    marginBottom: SPACE.xs,
    padding: SPACE.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSoft,
  },
  centred: { textAlign: 'center' },
}));
