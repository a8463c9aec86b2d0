import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import ClockIcon from 'lucide-react-native/icons/clock';
import ListPlus from 'lucide-react-native/icons/list-plus';
import PaletteIcon from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoicePicker } from '@/src/components/common';
import { ChoiceRow, LinkRow } from '@/src/components/core';
import { TitledCard } from '@/src/components/layout';
import { NEW_ROW_POSITIONS, SORT_MODES } from '@/src/domain/book/settings';
import { useSettingField } from '@/src/hooks/useSettingField';
import { SettingSwitch } from './SettingSwitch';

export function ListCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sortMode = useSettingField('sortMode');
  const newRowPosition = useSettingField('newRowPosition');
  return (
    <TitledCard title={t('settings.list')}>
      <ChoicePicker
        look="row"
        icon={ArrowUpDown}
        title={t('settings.sort')}
        values={SORT_MODES}
        labelOf={(mode) => t(`settings.sortModes.${mode}`)}
        {...sortMode}
      />
      <LinkRow
        icon={PaletteIcon}
        title={t('settings.colors')}
        hint={t('settings.colorsHint')}
        onPress={() => navigation.navigate('TabColors')}
      />
      <ChoiceRow
        icon={ListPlus}
        title={t('settings.newRow')}
        values={NEW_ROW_POSITIONS}
        labelOf={(position) => t(`settings.newRowPositions.${position}`)}
        {...newRowPosition}
      />
      <SettingSwitch setting="inlineGraph" icon={ChartBar} />
      <SettingSwitch setting="showDate" icon={CalendarDays} />
      <SettingSwitch setting="showTime" icon={ClockIcon} />
    </TitledCard>
  );
}
