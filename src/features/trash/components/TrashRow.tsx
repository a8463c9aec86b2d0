import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountLines, SwipeRow } from '@/src/components/common';
import { Touchable } from '@/src/components/core';
import type { Item } from '@/src/domain/book/model';
import { useServices } from '@/src/hooks/useServices';

export function TrashRow({ item, onOpen }: { item: Item; onOpen: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formats } = useServices();
  const at = Number(item.deletedAt);
  return (
    <SwipeRow onSwipe={onOpen}>
      <Touchable testID="trash-row" onPress={onOpen}>
        <AmountLines
          title={item.name}
          value={item}
          notes={[t('trash.deletedOn', { day: formats.date(at), time: formats.time(at) })]}
        />
      </Touchable>
    </SwipeRow>
  );
}
