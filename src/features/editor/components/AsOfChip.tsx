import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DaySheet } from '@/src/components/common';
import { Chip, LinkRow, TickRow } from '@/src/components/core';
import { Sheet } from '@/src/components/layout';
import { dayEnd, lastMonthEnd, noonOf, type Instant } from '@/src/domain/time';
import { useServices } from '@/src/hooks/useServices';

interface Props {
  asOf: Instant | null;
  onChange: (day: Instant | null) => void;
}

/** Dates the balance: now, the end of last month, or a picked day. */
export function AsOfChip({ asOf, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formats, ports } = useServices();
  const [open, setOpen] = useState<{ step: 'choices' | 'calendar'; now: Instant } | null>(null);
  const close = (): void => setOpen(null);
  const monthEnd = noonOf(lastMonthEnd(open?.now ?? 0));

  function choose(day: Instant | null): void {
    close();
    onChange(day !== null && dayEnd(day) < ports.clock.now() ? day : null);
  }

  return (
    <>
      <Chip
        icon={CalendarDays}
        active={asOf !== null}
        label={
          asOf === null ? t('editor.asOfNow') : t('editor.asOfDay', { day: formats.date(asOf) })
        }
        onPress={() => setOpen({ step: 'choices', now: ports.clock.now() })}
      />
      {open?.step === 'choices' && (
        <Sheet title={t('editor.asOf')} onClose={close}>
          <TickRow title={t('editor.now')} checked={asOf === null} onPress={() => choose(null)} />
          <TickRow
            title={t('editor.lastMonthEnd')}
            hint={formats.date(monthEnd)}
            checked={asOf === monthEnd}
            onPress={() => choose(monthEnd)}
          />
          <LinkRow
            title={t('editor.pickDate')}
            onPress={() => setOpen({ ...open, step: 'calendar' })}
          />
        </Sheet>
      )}
      {open?.step === 'calendar' && (
        <DaySheet
          title={t('editor.asOf')}
          value={asOf ?? open.now}
          onPick={choose}
          onClose={close}
        />
      )}
    </>
  );
}
