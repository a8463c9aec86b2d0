import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, GroupedList } from '@/src/components/common';
import { SmallPrint } from '@/src/components/core';
import { Page } from '@/src/components/layout';
import { trashedItems } from '@/src/domain/book/lookup';
import type { Item } from '@/src/domain/book/model';
import { useBook } from '@/src/hooks/useBook';
import { TrashRow } from '../components/TrashRow';
import { TrashSheet } from '../components/TrashSheet';

export function TrashScreen(): ReactElement {
  const { t } = useTranslation();
  const items = trashedItems(useBook().book);
  const [opened, open] = useState<Item | null>(null);
  return (
    <Page title={t('trash.title')}>
      {items.length === 0 ? (
        <EmptyState icon={Trash} title={t('trash.empty')} hint={t('trash.emptyHint')} />
      ) : (
        <GroupedList
          head={<SmallPrint text={t('trash.note')} />}
          groups={[{ rows: items }]}
          renderRow={(item) => <TrashRow item={item} onOpen={() => open(item)} />}
        />
      )}
      {opened && <TrashSheet item={opened} onClose={() => open(null)} />}
    </Page>
  );
}
