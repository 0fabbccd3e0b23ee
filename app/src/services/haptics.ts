import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const feel = (effect: () => Promise<void>) => (): void => {
  // A phone with no motor refuses, and nothing depends on the buzz.
  if (Platform.OS !== 'web') effect().catch(() => undefined);
};

const { ImpactFeedbackStyle: Impact, NotificationFeedbackType: Outcome } =
  Haptics;

export const haptics = {
  tap: feel(() => Haptics.impactAsync(Impact.Light)),
  action: feel(() => Haptics.impactAsync(Impact.Medium)),
  success: feel(() => Haptics.notificationAsync(Outcome.Success)),
  error: feel(() => Haptics.notificationAsync(Outcome.Error)),
};
