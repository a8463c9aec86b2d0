import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Pencil from 'lucide-react-native/icons/pencil';
import Sigma from 'lucide-react-native/icons/sigma';
import Trash from 'lucide-react-native/icons/trash';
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
  const navigation = useNavigation();

  const opening = (screen: 'Combine' | 'Trash' | 'Help') => (): void => {
    onClose();
    navigation.navigate(screen);
  };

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
        icon={Trash}
        title={t('trash.title')}
        hint={t('trash.hint')}
        onPress={opening('Trash')}
      />
      <MenuRow icon={CircleQuestionMark} title={t('help.title')} onPress={opening('Help')} />
    </Sheet>
  );
}
