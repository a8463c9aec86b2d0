import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { MAX_SYSTEM_SCALE, TEXT_SCALE, TYPE, type TextKind } from '@/src/constants/tokens';
import type { Look } from '@/src/contexts/look';
import { makeStyles } from '@/src/hooks/useLook';

export type Tone = 'text' | 'muted' | 'accent' | 'danger' | 'warning';

export interface LabelProps extends TextProps {
  kind?: TextKind;
  tone?: Tone;
}

interface Typeface {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export function typefaceOf(kind: TextKind, look: Look): Typeface {
  const fontSize = Math.round(TYPE[kind].size * TEXT_SCALE[look.fontSize]);
  return {
    fontFamily: TYPE[kind][look.fontWeight],
    fontSize,
    lineHeight: Math.round(fontSize * 1.32),
  };
}

/** All text in the app is drawn by this. */
export function Label({ kind = 'body', tone = 'text', style, ...rest }: LabelProps): ReactElement {
  const kinds = useKinds();
  const tones = useTones();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SYSTEM_SCALE}
      style={[kinds[kind], tones[tone], style]}
      {...rest}
    />
  );
}

const useKinds = makeStyles(
  (_, look) =>
    Object.fromEntries(
      Object.keys(TYPE).map((kind) => [kind, typefaceOf(kind as TextKind, look)]),
    ) as Record<TextKind, TextStyle>,
);

const useTones = makeStyles((colors) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  danger: { color: colors.danger },
  warning: { color: colors.warning },
}));
