import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/src/constants/tokens';
import { makeStyles, useLook } from '@/src/hooks/useLook';
import { Glyph } from './Glyph';
import { MenuRow, type MenuRowProps } from './MenuRow';

/** A row that leads to another screen or sheet. */
export function LinkRow(props: Omit<MenuRowProps, 'children'>): ReactElement {
  return (
    <MenuRow {...props}>
      <Glyph icon={ChevronRight} tone="muted" />
    </MenuRow>
  );
}

interface CheckedProps extends MenuRowProps {
  checked: boolean;
}

export function SwitchRow({ checked, ...row }: Omit<CheckedProps, 'children'>): ReactElement {
  const styles = useStyles();
  return (
    <MenuRow role="switch" aria-checked={checked} {...row}>
      <View style={[styles.track, checked && styles.on]}>
        <View style={[styles.thumb, checked && styles.thumbOn]} />
      </View>
    </MenuRow>
  );
}

/** One of several choices or, as a `checkbox`, a choice of its own. */
export function TickRow({ checked, role = 'radio', children, ...row }: CheckedProps): ReactElement {
  const styles = useStyles();
  const { colors } = useLook();
  return (
    <MenuRow role={role} aria-checked={checked} {...row}>
      {children}
      <View style={[styles.box, role === 'radio' && styles.round, checked && styles.on]}>
        {checked && <Glyph icon={Check} size={16} color={colors.onMint} />}
      </View>
    </MenuRow>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    width: 48,
    height: 28,
    padding: 3,
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
  },
  thumb: { width: 18, height: 18, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.onMint },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 7,
    borderColor: colors.outline,
  },
  round: { borderRadius: RADIUS.pill },
  on: { borderColor: colors.mint, backgroundColor: colors.mint },
}));
