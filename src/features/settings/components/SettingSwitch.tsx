import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { SwitchRow } from '@/src/components/core';
import type { Settings } from '@/src/domain/book/settings';
import { useSettingField } from '@/src/hooks/useSettingField';

interface Props {
  setting: { [Key in keyof Settings]: Settings[Key] extends boolean ? Key : never }[keyof Settings];
  icon: LucideIcon;
  title: string;
  hint?: string;
}

export function SettingSwitch({ setting, ...row }: Props): ReactElement {
  const { value, onChange } = useSettingField(setting);
  return <SwitchRow checked={value} onPress={() => onChange(!value)} {...row} />;
}
