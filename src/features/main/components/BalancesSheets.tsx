import type { ReactElement } from 'react';
import { ItemSheet } from '@/src/features/item-actions';
import { TabSheet } from '@/src/features/tabs';
import type { Balances } from '../hooks/useBalances';
import { MarkSheet } from './MarkSheet';
import { MoreSheet } from './MoreSheet';

type Props = Pick<Balances, 'book' | 'sheet' | 'openSheet'> & { tabId: string };

/** Whichever of Main's sheets is open. */
export function BalancesSheets({ book, tabId, sheet, openSheet }: Props): ReactElement | undefined {
  const close = (): void => openSheet(null);
  const item = sheet ? book.items.find(({ id }) => id === sheet.id) : undefined;
  const tab = sheet ? book.tabs.find(({ id }) => id === sheet.id) : undefined;
  switch (sheet?.kind) {
    case 'item':
      return item && <ItemSheet item={item} tabId={tabId} onClose={close} />;
    case 'mark':
      return item && <MarkSheet item={item} onClose={close} />;
    case 'tab':
      return tab && <TabSheet tab={tab} onClose={close} />;
    case 'more':
      return (
        <MoreSheet
          tabId={tabId}
          onEditTab={tab && (() => openSheet({ kind: 'tab', id: tab.id }))}
          onClose={close}
        />
      );
  }
}
