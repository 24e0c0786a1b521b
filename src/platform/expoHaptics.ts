import * as ExpoHaptics from 'expo-haptics';
import type { Haptics } from '../app/services';

export const expoHaptics: Haptics = {
  playToggle: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  playStop: () => void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};
