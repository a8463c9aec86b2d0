import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoicePicker } from '@/src/components/common';
import { HISTORY_PERIODS, type Settings } from '@/src/domain/book/settings';
import { useSettingField } from '@/src/hooks/useSettingField';

export function PeriodPicker({ look }: { look: 'chip' | 'row' }): ReactElement {
  const { t } = useTranslation();
  const field = useSettingField('historyPeriodMonths');

  function labelOf(period: Settings['historyPeriodMonths']): string {
    if (period === 'auto') return t('yearly.automatic');
    return period > 12 && period % 12 === 0
      ? t('yearly.years', { length: period / 12 })
      : t('yearly.months', { length: period });
  }

  return (
    <ChoicePicker
      look={look}
      icon={CalendarRange}
      title={t('yearly.period')}
      values={HISTORY_PERIODS}
      labelOf={labelOf}
      {...field}
    />
  );
}
