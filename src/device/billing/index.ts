import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { requireStoreBilling } from '@/modules/store-billing';
import type { Billing } from '@/src/ports/billing';
import { createAppStoreBilling } from './appStore';
import { createPlayBilling } from './play';

export function createDeviceBilling(): Billing {
  const productId = String(Constants.expoConfig?.extra?.adFreeProductId);
  return Platform.OS === 'ios'
    ? createAppStoreBilling(requireStoreBilling(), productId)
    : createPlayBilling(requireStoreBilling(), productId);
}
