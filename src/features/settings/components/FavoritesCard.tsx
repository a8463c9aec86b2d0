import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Folder from 'lucide-react-native/icons/folder';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TitledCard } from '@/src/components/layout';
import { SettingSwitch } from './SettingSwitch';

export function FavoritesCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <TitledCard title={t('common.favorites')}>
      <SettingSwitch setting="showSourceTab" icon={Folder} />
      <SettingSwitch setting="linkSelect" icon={Link} hint={t('settings.linkSelectHint')} />
      <SettingSwitch setting="doubleTapToJump" icon={CornerUpRight} hint={t('settings.jumpHint')} />
    </TitledCard>
  );
}
