import Constants from 'expo-constants';
import { manufacturer, modelName, osName, osVersion } from 'expo-device';

const UNKNOWN = 'unknown';

export function getAppVersion(): string {
  return Constants.expoConfig?.version ?? UNKNOWN;
}

/** The Android package name, which is also the iOS bundle identifier. */
export function getApplicationId(): string {
  return Constants.expoConfig?.android?.package ?? UNKNOWN;
}

/** "Lava Z2, Android 10". It omits the device's name, which often holds its owner's. */
export function describeDevice(): string {
  const model = [manufacturer, modelName].filter(Boolean).join(' ');
  const system = [osName, osVersion].filter(Boolean).join(' ');
  return [model, system].filter(Boolean).join(', ') || UNKNOWN;
}
