import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { RADIUS, TARGET } from '@/src/constants/tokens';
import type { KeypadKey } from '@/src/domain/amounts/keypad';
import { useSetting } from '@/src/hooks/useBook';
import { useKeyboardShown } from '@/src/hooks/useKeyboardShown';
import { makeStyles } from '@/src/hooks/useLook';
import { useServices } from '@/src/hooks/useServices';
import { Glyph, Label, Touchable } from '../core';

/** The calculator's keys. They make way while the system keyboard is up. */
export function Keypad({ onKey }: { onKey: (key: KeypadKey) => void }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formats, ports } = useServices();
  const large = useSetting('calcSize') === 'large';
  const screenHeight = useWindowDimensions().height;
  if (useKeyboardShown()) return null;

  const minHeight = large ? Math.min(60, Math.max(TARGET + 4, screenHeight / 14)) : TARGET;
  const names: Partial<Record<KeypadKey, string>> = t('amount.key', { returnObjects: true });
  const faces: Partial<Record<KeypadKey, string>> = { flip: '±', equals: '=' };
  const columns = [
    ['7', '4', '1', '0'],
    ['8', '5', '2', '00'],
    ['9', '6', '3', formats.numbers.decimalSign],
    ['÷', '×', '−', '+'],
    ['erase', 'flip', 'equals'],
  ];

  function press(key: KeypadKey): void {
    ports.haptics.play('key');
    onKey(key);
  }

  return (
    <View role="group" aria-label={t('amount.keypad')} style={styles.pad}>
      {columns.map((keys, column) => (
        <View key={column} style={styles.column}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={names[key]}
              onPress={() => press(key)}
              style={[
                styles.key,
                column > 2 && styles.command,
                key === 'equals' && styles.tall,
                { minHeight },
              ]}
            >
              {key === 'erase' ? (
                <Glyph icon={Delete} size={22} tone="accent" />
              ) : (
                <Label kind="key" tone={column > 2 ? 'accent' : 'text'} maxFontSizeMultiplier={1.2}>
                  {faces[key] ?? key}
                </Label>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  pad: { flexDirection: 'row', gap: 6 },
  column: { flex: 1, gap: 6 },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
    userSelect: 'none',
  },
  command: { backgroundColor: colors.accentSoft },
  tall: { flexGrow: 1 },
}));
