import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Label } from '@/src/components/core';
import { RADIUS, SPACE } from '@/src/constants/tokens';
import { CODE_LENGTH } from '@/src/domain/lock/record';
import { makeStyles } from '@/src/hooks/useLook';
import { useServices } from '@/src/hooks/useServices';
import { useShake, type Rebuff } from '../hooks/useShake';
import { PadKeys } from './PadKeys';

export interface PadState {
  code: string;
  /** The length that completes the code. Null while the user is choosing it. */
  length: number | null;
  rebuff: Rebuff | null;
  /** Given while input is blocked. */
  countdown?: string;
  onChange: (code: string) => void;
}

interface Props {
  pad: PadState;
  title: string;
  hint?: string;
  onBiometrics?: () => void;
  onEnter?: () => void;
}

const DOT = '•';

export function PasscodePad({ pad, title, hint, onBiometrics, onEnter }: Props): ReactElement {
  const { code, length, rebuff, countdown } = pad;
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices().ports;
  const input = useRef<TextInput>(null);
  const shaken = useShake(rebuff);
  const problem = countdown ?? rebuff?.text;

  function change(typed: string): void {
    if (!countdown && code.length !== length)
      pad.onChange(typed.slice(0, length ?? CODE_LENGTH.most));
  }

  function press(typed: string): void {
    haptics.play('key');
    input.current?.focus();
    change(typed);
  }

  function followKeyboard(text: string): void {
    const kept = text.split(DOT).length - 1;
    change(code.slice(0, kept) + text.normalize('NFKC').replace(/\D/g, ''));
  }

  return (
    <Animated.View testID="passcode-pad" style={[styles.pad, shaken]}>
      <Label role="heading" aria-level={1} kind="heading" style={styles.centred}>
        {title}
      </Label>
      <View
        accessible
        role="img"
        aria-label={t('lock.digits', { typed: code.length })}
        style={styles.dots}
      >
        {Array.from({ length: length ?? Math.max(CODE_LENGTH.least, code.length) }, (_, index) => (
          <View key={index} style={[styles.dot, index < code.length && styles.filled]} />
        ))}
      </View>
      {/* It takes a hardware keyboard's keys, and holds only dots. */}
      <TextInput
        ref={input}
        aria-label={t('lock.passcode')}
        value={DOT.repeat(code.length)}
        onChangeText={followKeyboard}
        onSubmitEditing={onEnter}
        blurOnSubmit={false}
        inputMode="none"
        showSoftInputOnFocus={false}
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        style={styles.input}
      />
      <View style={styles.words}>
        <Label
          role={rebuff && !countdown ? 'alert' : undefined}
          kind="caption"
          tone={problem ? 'danger' : 'muted'}
          style={styles.centred}
        >
          {problem ?? hint}
        </Label>
        {countdown && rebuff && !rebuff.shakes && (
          <Label kind="caption" tone="danger" style={styles.centred}>
            {rebuff.text}
          </Label>
        )}
      </View>
      <PadKeys
        blocked={countdown !== undefined}
        onDigit={(digit) => press(code + digit)}
        onErase={() => press(code.slice(0, -1))}
        onBiometrics={onBiometrics}
      />
    </Animated.View>
  );
}

const useStyles = makeStyles((colors) => ({
  pad: { alignItems: 'center', gap: SPACE.xs },
  centred: { textAlign: 'center' },
  dots: { flexDirection: 'row', gap: SPACE.lg, paddingTop: SPACE.md },
  dot: {
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  input: { position: 'absolute', width: 1, height: 1, opacity: 0 },
  words: { minHeight: 44, maxWidth: 340, justifyContent: 'center', paddingVertical: SPACE.xs },
}));
