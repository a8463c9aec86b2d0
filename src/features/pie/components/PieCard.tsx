import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Drawing, wedgePath, type Outline } from '@/src/components/charts';
import { EmptyState, SumBlock } from '@/src/components/common';
import { Card, Label } from '@/src/components/core';
import { useLook } from '@/src/hooks/useLook';
import type { PieLegend } from '../hooks/useLegend';

const RADIUS = 92;

export function PieCard({ whole, slices }: PieLegend): ReactElement {
  const { t } = useTranslation();
  const { colors } = useLook();

  function outlinesFor(width: number): Outline[] {
    const centre = { x: width / 2, y: RADIUS };
    const turnAt = (index: number): number =>
      slices.slice(0, index).reduce((sum, { slice }) => sum + slice.permille, 0) / 1000;
    const wedges = slices.map(({ slice }, index) => ({
      path: wedgePath(centre, RADIUS, turnAt(index), turnAt(index + 1)),
      color: slice.color,
    }));
    const gaps = wedges.map(({ path }) => ({ path, color: colors.surface, strokeWidth: 2 }));
    const hole = { path: wedgePath(centre, RADIUS / 2, 0, 1), color: colors.surface };
    return [...wedges, ...(wedges.length > 1 ? gaps : []), hole];
  }

  return (
    <Card>
      {slices.length === 0 ? (
        <EmptyState icon={ChartPie} title={t('pie.nothing')} hint={t('pie.nothingHint')} />
      ) : (
        <>
          <View accessible>
            <Label kind="label" tone="muted">
              {t('pie.whole')}
            </Label>
            <SumBlock testID="pie-total" sum={whole} />
          </View>
          <Drawing height={2 * RADIUS} outlinesFor={outlinesFor} />
        </>
      )}
    </Card>
  );
}
