import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/src/components/core';
import { useSettingField } from '@/src/hooks/useSettingField';
import type { settings } from '@/src/i18n/text';

interface Props {
  setting: keyof typeof settings.en.switches;
  icon: LucideIcon;
  hint?: string;
}

export function SettingSwitch({ setting, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useSettingField(setting);
  return (
    <SwitchRow
      title={t(`settings.switches.${setting}`)}
      checked={value}
      onPress={() => onChange(!value)}
      {...row}
    />
  );
}
