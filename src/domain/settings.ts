import type { Language } from './language';

export const NIGHT_MODES = ['off', 'on', 'system'] as const;
export type NightMode = (typeof NIGHT_MODES)[number];

export const IMAGE_MODES = ['always', 'wifi', 'slowOff'] as const;
export type ImageMode = (typeof IMAGE_MODES)[number];

export const READER_FONTS = ['serif', 'sans', 'deva'] as const;
export type ReaderFont = (typeof READER_FONTS)[number];

export const TEXT_SIZE_PT = { minimum: 14, maximum: 26, step: 2 } as const;

export type Settings = {
  lang: Language;
  nightMode: NightMode;
  imageMode: ImageMode;
  notificationsOn: boolean;
  font: ReaderFont;
  textSizePt: number;
};

export const DEFAULT_SETTINGS: Settings = {
  lang: 'en',
  nightMode: 'system',
  imageMode: 'slowOff',
  notificationsOn: false,
  font: 'serif',
  textSizePt: 18,
};
