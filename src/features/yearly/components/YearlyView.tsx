import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountLines,
  EmptyState,
  GroupedList,
  type GroupedListHandle,
} from '@/src/components/common';
import { Card, ChoiceChips, Touchable } from '@/src/components/core';
import { ChipRow } from '@/src/components/layout';
import type { MonthTotal } from '@/src/domain/book/monthEnds';
import { runsOf } from '@/src/domain/runs';
import { LogRow, type LoggedEntry } from '@/src/features/log';
import { TabPicker } from '@/src/features/tabs';
import { useServices } from '@/src/hooks/useServices';
import { useCalendar } from '../hooks/useCalendar';
import type { Yearly } from '../hooks/useYearly';
import { CalendarCard, CalendarHint } from './CalendarCard';
import { MonthCard } from './MonthCard';
import { PeriodPicker } from './PeriodPicker';

type Row = MonthTotal | LoggedEntry;

export function YearlyView(yearly: Yearly & { chosen: MonthTotal }): ReactElement {
  const { tab, symbols, months, chosen, chooseMonth } = yearly;
  const { t } = useTranslation();
  const { formats } = useServices();
  const list = useRef<GroupedListHandle<Row>>(null);
  const calendar = useCalendar(tab.tabId, chosen.month);
  const when = formats.date(calendar.day ?? chosen.month, calendar.day === null ? 'month' : 'day');
  const years = runsOf([...months].reverse(), ({ month }) => formats.date(month, 'year'));

  function showMonth({ month }: MonthTotal): void {
    chooseMonth(month);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <GroupedList<Row>
      ref={list}
      groups={[
        { title: t('yearly.entriesOf', { when }), rows: calendar.entries },
        ...(yearly.noneCounted ? [] : years.map(({ key, rows }) => ({ title: key, rows }))),
      ]}
      renderRow={(row) =>
        'entry' in row ? (
          <LogRow place="calendar" {...row} />
        ) : (
          <Touchable testID="month-row" onPress={() => showMonth(row)}>
            <AmountLines
              title={formats.date(row.month, 'month')}
              value={row.sum}
              notes={
                row.onYear === null ? [] : [`${t('yearly.onYear')} ${formats.change(row.onYear)}`]
              }
              change={row.onMonth}
            />
          </Touchable>
        )
      }
      head={
        <>
          <ChipRow>
            <TabPicker {...tab} />
            <PeriodPicker look="chip" />
            {symbols.length > 0 && (
              <ChoiceChips
                title={t('yearly.symbol')}
                values={[null, ...symbols]}
                value={yearly.symbol}
                labelOf={(symbol) => (symbol ?? t('yearly.allSymbols')) || t('common.noSymbol')}
                onChange={yearly.chooseSymbol}
              />
            )}
          </ChipRow>
          {yearly.noneCounted ? (
            <Card>
              <EmptyState
                icon={ChartColumn}
                title={t('yearly.noneCounted')}
                hint={t('yearly.noneCountedHint')}
              />
            </Card>
          ) : (
            <MonthCard months={months} chosen={chosen} onChoose={chooseMonth} />
          )}
          {tab.tabId === null ? <CalendarHint /> : <CalendarCard {...calendar} />}
        </>
      }
    />
  );
}
