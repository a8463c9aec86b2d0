import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList, itemGroups, ItemTick, NoItems } from '@/src/components/common';
import { Callout, SmallPrint } from '@/src/components/core';
import { Page } from '@/src/components/layout';
import { toggleWidgetItem } from '@/src/domain/actions/settings';
import { liveItems } from '@/src/domain/book/lookup';
import { useAction } from '@/src/hooks/useAction';
import { useBook } from '@/src/hooks/useBook';
import { useLockState } from '@/src/hooks/useLockState';
import { useServices } from '@/src/hooks/useServices';
import { widgetContentOf } from '@/src/services/widget';
import { WidgetPreview } from '../components/WidgetPreview';

export function WidgetsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formats } = useServices();
  const { book } = useBook();
  const { record } = useLockState();
  const act = useAction();
  return (
    <Page title={t('homeScreen.widgets')}>
      {liveItems(book).length === 0 ? (
        <NoItems icon={LayoutGrid} title={t('homeScreen.empty')} hint={t('homeScreen.emptyHint')} />
      ) : (
        <GroupedList
          groups={itemGroups(book)}
          head={
            <>
              <WidgetPreview {...widgetContentOf(book, t, formats)} />
              {record && <Callout tone="warning" text={t('homeScreen.lockWarning')} />}
              <SmallPrint text={t('homeScreen.howToAdd')} />
            </>
          }
          renderRow={(item) => (
            <ItemTick
              item={item}
              checked={book.settings.widgetItemIds.includes(item.id)}
              onToggle={(id) => act(toggleWidgetItem, id)}
            />
          )}
        />
      )}
    </Page>
  );
}
