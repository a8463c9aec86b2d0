import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/src/constants/tokens';
import { useSetting } from '@/src/hooks/useBook';
import { Glyph } from './Glyph';
import { Label } from './Label';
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
  children,
  ...rest
}: MenuRowProps): ReactElement {
  const showIcon = useSetting('showMenuIcons');
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...rest}>
      {icon && showIcon && <Glyph icon={icon} tone={danger ? 'danger' : 'accent'} />}
      <View style={styles.words}>
        <Label tone={danger ? 'danger' : 'text'}>{title}</Label>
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
