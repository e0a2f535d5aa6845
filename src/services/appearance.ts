import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export type AppearanceService = {
  /** Sets the scheme of native dialogs and keyboards. `unspecified` follows the system. */
  setColorScheme: (scheme: 'light' | 'dark' | 'unspecified') => void;
  /** Sets the colour that shows behind screens during transitions and rotation. */
  setWindowColor: (color: string) => void;
};

export const deviceAppearance: AppearanceService = {
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
  setWindowColor: (color) => void setBackgroundColorAsync(color),
};
