import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/src/components/core';
import { Sheet } from '@/src/components/layout';

interface Props {
  /** Absent for favourites, which cannot be edited. */
  onEditTab?: () => void;
  onClose: () => void;
}

export function MoreSheet({ onEditTab, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('main.more')} onClose={onClose}>
      {onEditTab && <MenuRow icon={Pencil} title={t('main.editTab')} onPress={onEditTab} />}
    </Sheet>
  );
}
