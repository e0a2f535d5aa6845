import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { playSelectionHaptic } from './haptics';

jest.mock('expo-haptics');

it('uses the selection feedback on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  playSelectionHaptic();

  expect(selectionAsync).toHaveBeenCalled();
});

it('avoids the vibrator on Android, where the app has no VIBRATE permission', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  playSelectionHaptic();

  expect(performAndroidHapticsAsync).toHaveBeenCalledWith('context-click');
  expect(selectionAsync).not.toHaveBeenCalled();
});
