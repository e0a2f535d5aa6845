/** Colours that are the same in both themes: the brand, and what is drawn over pictures. */
const fixedColors = {
  accent: '#FFC21A',
  onAccent: '#141414',
  alertBackground: '#D92D35',
  onAlert: '#FFFFFF',
  mediaBackground: '#000000',
  mediaOverlay: 'rgba(0, 0, 0, 0.68)',
  onMedia: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.2)',
};

export const lightColors = {
  ...fixedColors,
  background: '#FFFFFF',
  surface: '#F7F7F8',
  surfaceRaised: '#EFEFF2',
  sheet: '#FFFFFF',
  sheetControl: '#EFEFF2',
  border: '#E6E6E8',
  track: '#C9C9CF',
  textPrimary: '#1A1714',
  textSecondary: '#5F5A52',
  textOpened: '#726D66',
  primary: '#17161A',
  onPrimary: '#FFFFFF',
  accentText: '#8A5A00',
  link: '#2457D6',
  errorText: '#C4242C',
  warningBackground: '#FFE9AD',
  successBackground: '#D9F0C7',
  banner: '#17161A',
  onBanner: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#000000',
  surface: '#141416',
  surfaceRaised: '#1C1C1E',
  sheet: '#1C1C1E',
  sheetControl: '#2A2A2E',
  border: '#2A2A2E',
  track: '#48484D',
  textPrimary: '#F5F5F7',
  textSecondary: '#A7A7AE',
  textOpened: '#8E8E96',
  primary: '#FFC21A',
  onPrimary: '#141414',
  accentText: '#FFC21A',
  link: '#7AA2FF',
  errorText: '#FF6369',
  warningBackground: '#4A3A00',
  successBackground: '#1F3D12',
  banner: '#2A2A2E',
  onBanner: '#F5F5F7',
};
