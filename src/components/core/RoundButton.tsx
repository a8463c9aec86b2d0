import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { RADIUS, TARGET } from '@/src/constants/tokens';
import { makeStyles, useLook } from '@/src/hooks/useLook';
import { Glyph } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'disabled' | 'testID'> {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  look?: 'raised' | 'primary' | 'bare';
  color?: string;
}

export function RoundButton({
  icon,
  label,
  onPress,
  look = 'raised',
  color,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useLook();
  const inks = { raised: colors.text, primary: colors.onMint, bare: colors.muted };
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, styles[look]]}
      {...rest}
    >
      <Glyph icon={icon} color={color ?? inks[look]} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  raised: { backgroundColor: colors.surface },
  primary: { backgroundColor: colors.mint },
  bare: {},
}));
