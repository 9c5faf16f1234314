import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

const HAPTIC_EFFECTS = {
  success: AndroidHaptics.Confirm,
  error: AndroidHaptics.Reject,
  selection: AndroidHaptics.Clock_Tick,
  longPress: AndroidHaptics.Long_Press,
} as const;

/** Follows the system's touch feedback setting. */
export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  // Rejects on Android versions that lack the effect; the action itself is unaffected.
  performAndroidHapticsAsync(HAPTIC_EFFECTS[effect]).catch(() => undefined);
}
