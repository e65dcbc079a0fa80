import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export interface Haptics {
  playLightImpact(): void;
}

export const haptics: Haptics = {
  // The call rejects on a device without a vibrator, which needs no handling.
  playLightImpact: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => {}),
};
