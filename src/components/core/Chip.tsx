import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PILL, TARGET } from '@/src/constants/tokens';
import { makeStyles } from '@/src/hooks/useLook';
import { Glyph } from './Glyph';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'aria-label' | 'testID'> {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  active?: boolean;
  /** A radio chip is one of a set, and `active` says that it is the chosen one. */
  role?: 'button' | 'radio';
}

export function Chip({
  label,
  icon,
  active = false,
  role = 'button',
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const tone = active ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'radio' ? active : undefined}
      style={styles.target}
      {...rest}
    >
      <View style={[styles.pill, active && styles.active]}>
        {icon && <Glyph icon={icon} size={16} tone={tone} />}
        <Label kind="label" tone={tone} style={styles.label}>
          {label}
        </Label>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: TARGET, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    ...PILL,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  label: { flexShrink: 1 },
}));
