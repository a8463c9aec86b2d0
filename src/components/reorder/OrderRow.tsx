import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ControlRow, RoundButton } from '../core';

interface Props {
  axis: 'x' | 'y';
  place: number;
  count: number;
  onMove: (to: number) => void;
}

/** Reorders by steps, for those who do not or cannot drag. */
export function OrderRow({ axis, place, count, onMove }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (count < 2 || place < 0) return null;
  const [earlier, later] = axis === 'x' ? [ArrowLeft, ArrowRight] : [ArrowUp, ArrowDown];
  return (
    <ControlRow icon={ListOrdered} title={t('main.place', { place: place + 1, total: count })}>
      <RoundButton
        icon={earlier}
        label={t('main.moveEarlier')}
        disabled={place === 0}
        onPress={() => onMove(place - 1)}
      />
      <RoundButton
        icon={later}
        label={t('main.moveLater')}
        disabled={place === count - 1}
        onPress={() => onMove(place + 1)}
      />
    </ControlRow>
  );
}
