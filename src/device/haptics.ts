import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticCue, Haptics } from '@/src/ports/system';

const CUES: Record<HapticCue, () => Promise<void>> = {
  key: () => selectionAsync(),
  lift: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  // A device without a motor rejects, which the user need not know.
  play: (cue) => void CUES[cue]().catch(() => undefined),
};
