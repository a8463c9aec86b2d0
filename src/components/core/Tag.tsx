import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/src/constants/tokens';
import { makeStyles } from '@/src/hooks/useLook';
import { Label } from './Label';

interface Props {
  text: string;
  tone?: 'muted' | 'accent' | 'warning';
}

export function Tag({ text, tone = 'muted' }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tag, styles[tone]]}>
      <Label kind="micro" tone={tone}>
        {text}
      </Label>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tag: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: RADIUS.pill },
  muted: { backgroundColor: colors.sunken },
  accent: { backgroundColor: colors.accentSoft },
  warning: { backgroundColor: colors.warningSoft },
}));
