import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Bold from 'lucide-react-native/icons/bold';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/src/components/core';
import { TitledCard } from '@/src/components/layout';
import { FONT_SIZES, FONT_WEIGHTS } from '@/src/domain/book/settings';
import { PeriodPicker } from '@/src/features/yearly';
import { useSettingField } from '@/src/hooks/useSettingField';
import { SettingSwitch } from './SettingSwitch';

export function DisplayCard(): ReactElement {
  const { t } = useTranslation();
  const fontSize = useSettingField('fontSize');
  const fontWeight = useSettingField('fontWeight');
  return (
    <TitledCard title={t('settings.display')}>
      <ChoiceRow
        icon={ALargeSmall}
        title={t('settings.fontSize')}
        values={FONT_SIZES}
        labelOf={(size) => t(`settings.fontSizes.${size}`)}
        {...fontSize}
      />
      <ChoiceRow
        icon={Bold}
        title={t('settings.fontWeight')}
        values={FONT_WEIGHTS}
        labelOf={(weight) => t(`settings.fontWeights.${weight}`)}
        {...fontWeight}
      />
      <SettingSwitch setting="showMenuIcons" icon={Shapes} />
      <PeriodPicker look="row" />
    </TitledCard>
  );
}
