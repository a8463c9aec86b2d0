import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { MAX_SYSTEM_SCALE } from '@/src/constants/tokens';
import type { Cents } from '@/src/domain/amounts/cents';
import { useLook } from '@/src/hooks/useLook';
import { useWidth } from '@/src/hooks/useWidth';
import { Label, typefaceOf, type LabelProps, type Tone } from './Label';

interface Props extends Pick<LabelProps, 'kind' | 'tone' | 'style' | 'testID'> {
  text: string;
  align?: 'left' | 'right';
}

/** A little more than the text's width, in ems. Tabular figures make it predictable. */
function emWidth(text: string): number {
  let width = 0.1;
  for (const character of text) {
    if (/[\s.,'’]/.test(character)) width += 0.3;
    else width += /[\d+−±$¥]/.test(character) ? 0.63 : 1.02;
  }
  return width;
}

export function toneOfAmount(cents: Cents): Tone {
  return cents < 0n ? 'danger' : 'text';
}

export function toneOfChange(cents: Cents): Tone {
  if (cents === 0n) return 'muted';
  return cents < 0n ? 'danger' : 'accent';
}

/** Every place for a figure is at least this wide, on the narrowest phone. */
const SURE_ROOM = 190;

function Shrinking({
  width,
  fontSize,
  style,
  ...rest
}: LabelProps & { width: number; fontSize: number }): ReactElement {
  const [room, measuring] = useWidth();
  return (
    <View style={[styles.box, { width }]} {...measuring}>
      <Label
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[style, { fontSize: (fontSize * Math.min(room || width, width)) / width }]}
        {...rest}
      />
    </View>
  );
}

/** An amount on one line. Where there is too little room it shrinks, and is never cut off. */
export function Figure({
  text,
  kind = 'strong',
  align = 'right',
  style,
  ...rest
}: Props): ReactElement {
  const { fontSize } = typefaceOf(kind, useLook());
  const width = Math.ceil(
    emWidth(text) * fontSize * Math.min(PixelRatio.getFontScale(), MAX_SYSTEM_SCALE),
  );
  const label = { ...rest, kind, style: [styles[align], style], children: text };
  return width <= SURE_ROOM ? (
    <Label {...label} />
  ) : (
    <Shrinking key={width} width={width} fontSize={fontSize} {...label} />
  );
}

const styles = StyleSheet.create({
  box: { flexShrink: 1, maxWidth: '100%' },
  left: { fontVariant: ['tabular-nums'], writingDirection: 'ltr' },
  right: { fontVariant: ['tabular-nums'], writingDirection: 'ltr', textAlign: 'right' },
});
