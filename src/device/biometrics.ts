import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Linking, Platform } from 'react-native';
import type { BiometricAnswer, Biometrics } from '@/src/ports/lock';

/** Any other error is a failed check. */
const ANSWERS: Partial<Record<LocalAuthenticationError, BiometricAnswer>> = {
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  user_fallback: 'cancelled',
  timeout: 'cancelled',
  lockout: 'lockedOut',
  not_available: 'unavailable',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
};

export const deviceBiometrics: Biometrics = {
  // Only Android has weak sensors, and on iOS the level drops during a lockout.
  isAvailable: async () =>
    Platform.OS === 'ios'
      ? isEnrolledAsync()
      : (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,
  async authenticate({ prompt, cancel }) {
    const result = await authenticateAsync({
      promptMessage: prompt,
      cancelLabel: cancel,
      fallbackLabel: '',
      disableDeviceFallback: true,
      biometricsSecurityLevel: 'strong',
    });
    return result.success ? 'passed' : (ANSWERS[result.error] ?? 'failed');
  },
  openSettings: () =>
    Platform.OS === 'ios'
      ? Linking.openSettings()
      : Linking.sendIntent('android.settings.SECURITY_SETTINGS'),
};
