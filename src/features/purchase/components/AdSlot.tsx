import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useSetting } from '@/src/hooks/useBook';
import { useServices } from '@/src/hooks/useServices';

/** The banner's place on Main. For a Supporter, and offline, it takes no room. */
export function AdSlot(): ReactElement | null {
  const { AdBanner, watchOnline } = useServices().ports;
  const navigation = useNavigation();
  const adsRemoved = useSetting('adsRemoved');
  const [online, setOnline] = useState(false);
  useEffect(() => watchOnline(setOnline), [watchOnline]);
  return online && !adsRemoved ? (
    <AdBanner onRemoveAds={() => navigation.navigate('RemoveAds')} />
  ) : null;
}
