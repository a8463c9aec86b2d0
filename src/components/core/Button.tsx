import type { ReactElement } from 'react';
import { RADIUS, SPACE } from '@/src/constants/tokens';
import { makeStyles } from '@/src/hooks/useLook';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'disabled' | 'testID' | 'style'> {
  label: string;
  onPress: () => void;
  /** `quiet` is for a card, and `plain` for the screen's background. */
  look?: 'primary' | 'quiet' | 'plain' | 'danger' | 'link';
}

export function Button({ label, onPress, look = 'primary', style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={[styles.button, styles[look], style]} {...rest}>
      <Label kind="strong" style={[styles.label, styles[`${look}Label`]]}>
        {label}
      </Label>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.field,
  },
  label: { textAlign: 'center' },
  primary: { backgroundColor: colors.mint },
  primaryLabel: { color: colors.onMint },
  quiet: { backgroundColor: colors.sunken },
  quietLabel: { color: colors.text },
  plain: { borderWidth: 1, borderColor: colors.outline },
  plainLabel: { color: colors.text },
  danger: { backgroundColor: colors.dangerSoft },
  dangerLabel: { color: colors.danger },
  link: {},
  linkLabel: { color: colors.accent },
}));
