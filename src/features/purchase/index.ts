export { AdFreeBanner } from './components/AdFreeBanner';
export { AdSlot } from './components/AdSlot';
export { RemoveAdsRow } from './components/RemoveAdsRow';
export { RemoveAdsScreen } from './screens/RemoveAdsScreen';
