import ListX from 'lucide-react-native/icons/list-x';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList, itemGroups, ItemTick, NoItems } from '@/src/components/common';
import { RoundButton } from '@/src/components/core';
import { Page } from '@/src/components/layout';
import { liveItems } from '@/src/domain/book/lookup';
import { useBook } from '@/src/hooks/useBook';
import { useToggledIds } from '@/src/hooks/useToggledIds';
import { CombinedSum } from '../components/CombinedSum';

export function CombineScreen(): ReactElement {
  const { t } = useTranslation();
  const { book } = useBook();
  const { ids, toggle, clear } = useToggledIds();
  const items = liveItems(book);
  return (
    <Page
      title={t('combine.title')}
      actions={
        ids.size > 0 && <RoundButton icon={ListX} label={t('combine.clear')} onPress={clear} />
      }
    >
      {items.length === 0 ? (
        <NoItems icon={Sigma} title={t('combine.empty')} hint={t('combine.emptyHint')} />
      ) : (
        <>
          <CombinedSum items={items.filter(({ id }) => ids.has(id))} />
          <GroupedList
            groups={itemGroups(book)}
            renderRow={(item) => (
              <ItemTick item={item} checked={ids.has(item.id)} onToggle={toggle} />
            )}
          />
        </>
      )}
    </Page>
  );
}
