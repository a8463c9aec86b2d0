import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Sigma from 'lucide-react-native/icons/sigma';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/src/components/core';
import { Sheet } from '@/src/components/layout';
import { useCopy } from '@/src/hooks/useCopy';
import { useServices } from '@/src/hooks/useServices';

interface Props {
  tabId: string;
  /** Absent for favourites, which cannot be edited. */
  onEditTab?: () => void;
  onClose: () => void;
}

export function MoreSheet({ tabId, onEditTab, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { exporting } = useServices();
  const copy = useCopy();

  const opening = (screen: 'Combine' | 'Export' | 'Trash' | 'Help') => (): void => {
    onClose();
    navigation.navigate(screen);
  };

  function clip(): void {
    onClose();
    void copy(exporting.clip(tabId));
  }

  return (
    <Sheet title={t('main.more')} onClose={onClose}>
      {onEditTab && <MenuRow icon={Pencil} title={t('main.editTab')} onPress={onEditTab} />}
      <MenuRow
        icon={Sigma}
        title={t('combine.title')}
        hint={t('combine.hint')}
        onPress={opening('Combine')}
      />
      <MenuRow
        icon={Share}
        title={t('exporting.title')}
        hint={t('exporting.hint')}
        onPress={opening('Export')}
      />
      <MenuRow
        icon={ClipboardList}
        title={t('exporting.clip')}
        hint={t('exporting.clipHint')}
        onPress={clip}
      />
      <MenuRow
        icon={Trash}
        title={t('trash.title')}
        hint={t('trash.hint')}
        onPress={opening('Trash')}
      />
      <MenuRow icon={CircleQuestionMark} title={t('help.title')} onPress={opening('Help')} />
    </Sheet>
  );
}
