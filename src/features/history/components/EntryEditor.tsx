import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClockIcon from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField, DaySheet, Keypad, TimeSheet } from '@/src/components/common';
import { Button, Callout, Card, Chip, Label } from '@/src/components/core';
import { ButtonRow, ChipRow, PageBody, PageFoot } from '@/src/components/layout';
import { movedToDay, type Instant } from '@/src/domain/time';
import { useServices } from '@/src/hooks/useServices';
import { useEntryForm, type EntrySubject } from '../hooks/useEntryForm';

export function EntryEditor({ subject }: { subject: EntrySubject }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useServices();
  const { amount, recordedAt, setRecordedAt, consequence, failure, save, remove } =
    useEntryForm(subject);
  const [picking, setPicking] = useState<'date' | 'time' | null>(null);
  const close = (): void => setPicking(null);
  const date = formats.date(recordedAt);
  const time = formats.time(recordedAt);

  function pickDay(day: Instant): void {
    close();
    setRecordedAt(movedToDay(recordedAt, day));
  }

  return (
    <>
      <PageBody>
        <Card>
          <Label kind="heading">{subject.item.name}</Label>
          <ChipRow>
            <Chip
              icon={CalendarDays}
              label={date}
              aria-label={`${t('history.date')}: ${date}`}
              onPress={() => setPicking('date')}
            />
            <Chip
              icon={ClockIcon}
              label={time}
              aria-label={`${t('history.time')}: ${time}`}
              onPress={() => setPicking('time')}
            />
          </ChipRow>
          <AmountField autoFocus entry={amount} previous={subject.entry.amount} onSubmit={save} />
        </Card>
      </PageBody>
      <PageFoot>
        {consequence !== undefined && <Callout tone="warning" text={consequence} />}
        {failure !== null && <Callout tone="danger" text={failure} />}
        <Keypad onKey={amount.press} />
        <ButtonRow>
          {remove && <Button look="danger" label={t('history.deleteEntry')} onPress={remove} />}
          <Button
            testID="save"
            label={t('common.save')}
            disabled={amount.cents === null}
            onPress={save}
          />
        </ButtonRow>
      </PageFoot>
      {picking === 'date' && (
        <DaySheet title={t('history.date')} value={recordedAt} onPick={pickDay} onClose={close} />
      )}
      {picking === 'time' && (
        <TimeSheet value={recordedAt} onChange={setRecordedAt} onClose={close} />
      )}
    </>
  );
}
