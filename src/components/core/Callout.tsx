import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { RADIUS, SPACE } from '@/src/constants/tokens';
import { makeStyles } from '@/src/hooks/useLook';
import { Glyph } from './Glyph';
import { Label } from './Label';

interface Props {
  text: string;
  tone?: 'accent' | 'warning' | 'danger';
}

/** Something that the user should read before going on. A `danger` is announced. */
export function Callout({ text, tone = 'accent' }: Props): ReactElement {
  const styles = useStyles();
  useEffect(() => {
    if (tone === 'danger') AccessibilityInfo.announceForAccessibility(text);
  }, [text, tone]);
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={[styles.callout, styles[tone]]}>
      <Glyph icon={tone === 'accent' ? Info : CircleAlert} size={18} tone={tone} />
      <Label kind="caption" tone={tone} style={styles.text}>
        {text}
      </Label>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  callout: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.field },
  text: { flex: 1 },
  accent: { backgroundColor: colors.accentSoft },
  warning: { backgroundColor: colors.warningSoft },
  danger: { backgroundColor: colors.dangerSoft },
}));
