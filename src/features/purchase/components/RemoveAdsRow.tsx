import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/src/components/core';
import { useSetting } from '@/src/hooks/useBook';

export function RemoveAdsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const owned = useSetting('adsRemoved');
  return (
    <LinkRow
      testID="remove-ads"
      icon={owned ? Heart : Sparkles}
      title={t(owned ? 'purchase.supporter' : 'purchase.title')}
      hint={t(owned ? 'purchase.supporterHint' : 'purchase.rowHint')}
      onPress={() => navigation.navigate('RemoveAds')}
    />
  );
}
