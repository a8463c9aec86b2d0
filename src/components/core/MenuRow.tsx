import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/src/constants/tokens';
import { useSetting } from '@/src/hooks/useBook';
import { Glyph } from './Glyph';
import { Label } from './Label';
import { Split } from './Split';
import { Touchable, type TouchableProps } from './Touchable';

export interface MenuRowProps extends Pick<
  TouchableProps,
  'disabled' | 'testID' | 'role' | 'aria-checked'
> {
  title: string;
  onPress: () => void;
  hint?: string;
  /** Hidden when the user turns menu icons off. */
  icon?: LucideIcon;
  danger?: boolean;
  /** An amount beside the title. */
  figure?: ReactNode;
  /** Stands at the end of the row. */
  children?: ReactNode;
}

/** A row of a sheet or of a settings card. */
export function MenuRow({
  title,
  onPress,
  hint,
  icon,
  danger,
  figure,
  children,
  ...rest
}: MenuRowProps): ReactElement {
  const showIcon = useSetting('showMenuIcons');
  const words = <Label tone={danger ? 'danger' : 'text'}>{title}</Label>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...rest}>
      {icon && showIcon && <Glyph icon={icon} tone={danger ? 'danger' : 'accent'} />}
      <View style={styles.words}>
        {figure ? <Split end={figure}>{words}</Split> : words}
        {hint !== undefined && (
          <Label kind="caption" tone="muted">
            {hint}
          </Label>
        )}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1, minWidth: 72 },
});
