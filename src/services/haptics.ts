import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** On Android, selectionAsync runs the vibrator for 50 ms whatever the touch feedback setting. */
export function playSelectionHaptic(): void {
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Context_Click);
  else void selectionAsync();
}
