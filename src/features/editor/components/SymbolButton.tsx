import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Coins from 'lucide-react-native/icons/coins';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextDialog } from '@/src/components/common';
import { ChoiceChips, Glyph, Label, LinkRow, Touchable } from '@/src/components/core';
import { Sheet } from '@/src/components/layout';
import { SPACE, TARGET } from '@/src/constants/tokens';
import { makeStyles } from '@/src/hooks/useLook';
import { usePresets } from '@/src/hooks/usePresets';
import type { ItemControl } from '../hooks/useItemForm';

export function SymbolButton({ control }: { control: ItemControl }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const presets = usePresets();
  const { value, onChange } = useController({ control, name: 'currencySymbol' }).field;
  const [step, setStep] = useState<'presets' | 'typing' | null>(null);
  const close = (): void => setStep(null);
  const nameOf = (symbol: string): string => symbol || t('common.noSymbol');

  function pick(symbol: string): void {
    close();
    onChange(symbol);
  }

  return (
    <>
      <Touchable
        aria-label={`${t('editor.symbolTitle')}: ${nameOf(value)}`}
        onPress={() => setStep('presets')}
        style={styles.button}
      >
        {value === '' ? (
          <Glyph icon={Coins} size={18} tone="muted" />
        ) : (
          <Label kind="heading">{value}</Label>
        )}
        <Glyph icon={ChevronDown} size={14} tone="muted" />
      </Touchable>
      {step === 'presets' && (
        <Sheet title={t('editor.symbolTitle')} onClose={close}>
          <View style={styles.presets}>
            <ChoiceChips
              title={t('settings.presets')}
              values={[...new Set([...presets, value, ''])]}
              value={value}
              labelOf={nameOf}
              onChange={pick}
            />
          </View>
          <LinkRow title={t('editor.otherSymbol')} onPress={() => setStep('typing')} />
        </Sheet>
      )}
      {step === 'typing' && (
        <TextDialog
          title={t('editor.symbolTitle')}
          label={t('editor.symbol')}
          rule="symbol"
          onSave={async (symbol) => onChange(symbol)}
          onClose={close}
        />
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minWidth: TARGET,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginLeft: 5,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    borderRadius: 10,
    backgroundColor: colors.sunken,
  },
  presets: { paddingHorizontal: SPACE.lg },
}));
