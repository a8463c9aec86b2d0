import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/src/components/core';
import type { Item } from '@/src/domain/book/model';
import { ItemSheet } from '@/src/features/item-actions';

interface Props {
  item: Item;
  tabId: string;
  onDeleted: () => void;
}

/** The visible way to all that a swipe of the row offers. */
export function EditorActions({ item, tabId, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton
        icon={History}
        label={t('item.history')}
        onPress={() => navigation.navigate('ItemHistory', { itemId: item.id })}
      />
      <RoundButton icon={Ellipsis} label={t('editor.actions')} onPress={() => setOpen(true)} />
      {open && (
        <ItemSheet item={item} tabId={tabId} onClose={() => setOpen(false)} onDeleted={onDeleted} />
      )}
    </>
  );
}
