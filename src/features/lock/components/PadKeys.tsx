import Delete from 'lucide-react-native/icons/delete';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Glyph, Label, Touchable } from '@/src/components/core';
import { RADIUS, SPACE, TARGET } from '@/src/constants/tokens';
import { makeStyles } from '@/src/hooks/useLook';

interface Props {
  blocked: boolean;
  onDigit: (digit: string) => void;
  onErase: () => void;
  onBiometrics?: () => void;
}

export function PadKeys({ blocked, onDigit, onErase, onBiometrics }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = Math.max(TARGET, Math.min(64, useWindowDimensions().height / 13));

  const key = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      disabled={blocked}
      onPress={() => onDigit(digit)}
      style={[styles.key, styles.digit]}
    >
      <Label kind="key" maxFontSizeMultiplier={1.2}>
        {digit}
      </Label>
    </Touchable>
  );

  return (
    <View style={styles.keys}>
      {['123', '456', '789'].map((digits) => (
        <View key={digits} style={[styles.row, { height }]}>
          {[...digits].map(key)}
        </View>
      ))}
      <View style={[styles.row, { height }]}>
        {onBiometrics ? (
          <Touchable aria-label={t('lock.useBiometrics')} onPress={onBiometrics} style={styles.key}>
            <Glyph icon={Fingerprint} size={28} tone="accent" />
          </Touchable>
        ) : (
          <View style={styles.key} />
        )}
        {key('0')}
        <Touchable
          aria-label={t('amount.key.erase')}
          disabled={blocked}
          onPress={onErase}
          style={styles.key}
        >
          <Glyph icon={Delete} size={24} tone="muted" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  keys: { width: '100%', maxWidth: 300, gap: SPACE.sm },
  row: { flexDirection: 'row', gap: SPACE.sm },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', userSelect: 'none' },
  digit: { borderRadius: RADIUS.card, backgroundColor: colors.surface },
}));
