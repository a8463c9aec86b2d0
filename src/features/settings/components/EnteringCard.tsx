import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import Coins from 'lucide-react-native/icons/coins';
import Diff from 'lucide-react-native/icons/diff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, LinkRow } from '@/src/components/core';
import { TitledCard } from '@/src/components/layout';
import { KEYPAD_SIZES } from '@/src/domain/book/settings';
import { usePresets } from '@/src/hooks/usePresets';
import { useSettingField } from '@/src/hooks/useSettingField';
import { SettingSwitch } from './SettingSwitch';

export function EnteringCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const presets = usePresets();
  const calcSize = useSettingField('calcSize');
  return (
    <TitledCard title={t('settings.entering')}>
      <SettingSwitch setting="signLock" icon={Diff} hint={t('settings.signLockHint')} />
      <ChoiceRow
        icon={Calculator}
        title={t('settings.keypadSize')}
        values={KEYPAD_SIZES}
        labelOf={(size) => t(`settings.keypadSizes.${size}`)}
        {...calcSize}
      />
      <LinkRow
        icon={Coins}
        title={t('settings.presets')}
        hint={presets.join('  ') || undefined}
        onPress={() => navigation.navigate('Presets')}
      />
    </TitledCard>
  );
}
