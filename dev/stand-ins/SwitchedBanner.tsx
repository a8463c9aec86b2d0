import type { ComponentProps, ReactElement } from 'react';
import { useStore } from 'zustand';
import { AdFreeBanner } from '@/src/features/purchase';
import type { AdBanner } from '@/src/ports/billing';
import { switches } from '../switches';

export function SwitchedBanner(props: ComponentProps<AdBanner>): ReactElement | null {
  const ads = useStore(switches, (state) => state.ads);
  if (ads === 'none') return null;
  if (ads === 'shipped') return <AdFreeBanner {...props} />;
  return (
    <button data-testid="ad-banner" className="placeholder" onClick={props.onRemoveAds}>
      Ad placeholder · Remove ads
    </button>
  );
}
