import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { OnlineWatch } from '@/src/ports/system';

export const watchDeviceOnline: OnlineWatch = (listener) => {
  getNetworkStateAsync().then(
    ({ isConnected }) => listener(isConnected === true),
    () => listener(false),
  );
  const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected === true));
  return () => subscription.remove();
};
