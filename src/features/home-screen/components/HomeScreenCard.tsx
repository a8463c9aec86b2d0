import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '@/src/components/common';
import { LinkRow, Logo, MenuRow } from '@/src/components/core';
import { TitledCard } from '@/src/components/layout';
import { APP_ICONS, type AppIconName } from '@/src/constants/appIcons';
import { useIconChoice } from '../hooks/useIconChoice';

export function HomeScreenCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [icon, chooseIcon] = useIconChoice();
  const [choosing, setChoosing] = useState(false);
  const labelOf = (name: AppIconName): string => t(`homeScreen.icons.${name}`);
  return (
    <>
      <TitledCard title={t('homeScreen.title')}>
        <LinkRow
          icon={LayoutGrid}
          title={t('homeScreen.widgets')}
          hint={t('homeScreen.widgetsHint')}
          onPress={() => navigation.navigate('Widgets')}
        />
        <MenuRow
          icon={Smartphone}
          title={t('homeScreen.icon')}
          hint={labelOf(icon)}
          onPress={() => setChoosing(true)}
        >
          <Logo size={36} name={icon} />
        </MenuRow>
      </TitledCard>
      {choosing && (
        <ChoiceSheet
          title={t('homeScreen.icon')}
          values={Object.keys(APP_ICONS) as AppIconName[]}
          value={icon}
          labelOf={labelOf}
          pictureOf={(name) => <Logo size={52} name={name} />}
          onChange={chooseIcon}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
