import { AppState } from 'react-native';
import type { Lifecycle } from '@/src/ports/system';

export const deviceLifecycle: Lifecycle = {
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(status === 'active' || status === 'background' ? status : 'inactive'),
    );
    return () => subscription.remove();
  },
};
