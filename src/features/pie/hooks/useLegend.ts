import { useTranslation } from 'react-i18next';
import type { RowGroup } from '@/src/components/common';
import { SLICE_COLORS } from '@/src/constants/colors';
import type { Shares } from '@/src/domain/amounts/shares';
import { sumOf, type Sum } from '@/src/domain/amounts/sum';
import { useLook } from '@/src/hooks/useLook';
import type { PiePart } from './usePie';

export type LegendLine = Sum & { name: string; slice?: { color: string; permille: number } };

export interface PieLegend {
  whole: Sum;
  slices: Required<LegendLine>[];
  groups: RowGroup<LegendLine>[];
}

const sumOfParts = (parts: readonly PiePart[]): Sum => sumOf(parts.flatMap(({ items }) => items));

export function useLegend(shares: Shares<PiePart>): PieLegend {
  const { t } = useTranslation();
  const { colors } = useLook();
  const gathered = shares.slices.find(({ parts }) => parts.length > 1)?.parts ?? [];
  const slices = shares.slices.map(({ parts, permille }, index) => ({
    ...sumOfParts(parts),
    name: parts === gathered ? t('pie.others') : (parts[0]?.name ?? ''),
    slice: {
      color: (parts !== gathered && SLICE_COLORS[index % SLICE_COLORS.length]) || colors.outline,
      permille,
    },
  }));
  return {
    whole: sumOfParts(shares.slices.flatMap(({ parts }) => parts)),
    slices,
    groups: [
      { rows: slices },
      { title: t('pie.negative'), rows: shares.negative },
      { title: t('pie.inOthers'), rows: gathered },
    ],
  };
}
