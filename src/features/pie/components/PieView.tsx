import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList, ItemTick } from '@/src/components/common';
import { Chip, ChoiceChips } from '@/src/components/core';
import { ChipRow } from '@/src/components/layout';
import type { Item } from '@/src/domain/book/model';
import { TabPicker } from '@/src/features/tabs';
import { useLegend, type LegendLine } from '../hooks/useLegend';
import { GROUPINGS, type Pie } from '../hooks/usePie';
import { LegendRow } from './LegendRow';
import { PieCard } from './PieCard';

/** While items are being picked, their list takes the legend's place, and the pie follows each tick. */
export function PieView(pie: Pie): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const legend = useLegend(pie);
  const items = pie.groups.flatMap(({ rows }) => rows);
  return (
    <GroupedList<Item | LegendLine>
      groups={picking ? pie.groups : legend.groups}
      renderRow={(row) =>
        'id' in row ? (
          <ItemTick item={row} checked={pie.isTicked(row)} onToggle={pie.toggle} />
        ) : (
          <LegendRow line={row} />
        )
      }
      head={
        <>
          <ChipRow>
            <TabPicker {...pie.tab} />
            <Chip
              icon={ListChecks}
              active={picking}
              aria-expanded={picking}
              label={t('pie.items', {
                ticked: items.filter(pie.isTicked).length,
                total: items.length,
              })}
              onPress={() => setPicking(!picking)}
            />
            {pie.grouping && (
              <ChoiceChips
                title={t('pie.grouping')}
                values={GROUPINGS}
                value={pie.grouping}
                labelOf={(grouping) => t(`pie.by.${grouping}`)}
                onChange={pie.setGrouping}
              />
            )}
          </ChipRow>
          <PieCard {...legend} />
        </>
      }
    />
  );
}
