import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { createQueue } from '@/src/domain/queue';
import type { SwitcherCover } from '@/src/ports/lock';

const FULL_BLUR = 1;

/** Each enabling adds an observer, so the last is removed first. */
async function blurOnIos(on: boolean): Promise<void> {
  await disableAppSwitcherProtectionAsync();
  if (on) await enableAppSwitcherProtectionAsync(FULL_BLUR);
}

export function createSwitcherCover(): SwitcherCover {
  const queue = createQueue();
  let key = 0;

  /** A known key would not reach a new window, so each request takes over under a new one. */
  async function blankOnAndroid(on: boolean): Promise<void> {
    if (on) await preventScreenCaptureAsync(String(key + 1));
    await allowScreenCaptureAsync(String(key++));
  }

  return (on) => queue(() => (Platform.OS === 'ios' ? blurOnIos(on) : blankOnAndroid(on)));
}
