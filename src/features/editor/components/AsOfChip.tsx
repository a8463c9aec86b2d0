import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/src/components/core';
import { useServices } from '@/src/hooks/useServices';
import { AsOfSheet, type AsOf } from './AsOfSheet';

/** Says what date the balance is for, and changes it. */
export function AsOfChip({ asOf, onChange }: AsOf): ReactElement {
  const { t } = useTranslation();
  const { formats } = useServices();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        icon={CalendarDays}
        active={asOf !== null}
        label={
          asOf === null ? t('editor.asOfNow') : t('editor.asOfDay', { day: formats.date(asOf) })
        }
        onPress={() => setOpen(true)}
      />
      {open && <AsOfSheet asOf={asOf} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
