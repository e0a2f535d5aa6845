import { Mukta_400Regular } from '@expo-google-fonts/mukta/400Regular';
import { Mukta_700Bold } from '@expo-google-fonts/mukta/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSerifDevanagari_400Regular } from '@expo-google-fonts/noto-serif-devanagari/400Regular';
import { NotoSerifDevanagari_700Bold } from '@expo-google-fonts/noto-serif-devanagari/700Bold';
import { useFonts } from 'expo-font';

import type { ReaderFont } from '@/domain/settings';

export const READER_FONT_ASSETS = {
  Mukta_400Regular,
  Mukta_700Bold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_700Bold,
  NotoSerifDevanagari_400Regular,
  NotoSerifDevanagari_700Bold,
};

type FontFamily = keyof typeof READER_FONT_ASSETS;

/** Each weight is a family of its own: Android drops a loaded font when `fontWeight` is bold. */
export const READER_FONT_FAMILIES: Record<ReaderFont, { regular: FontFamily; bold: FontFamily }> = {
  serif: { regular: 'NotoSerifDevanagari_400Regular', bold: 'NotoSerifDevanagari_700Bold' },
  sans: { regular: 'NotoSansDevanagari_400Regular', bold: 'NotoSansDevanagari_700Bold' },
  deva: { regular: 'Mukta_400Regular', bold: 'Mukta_700Bold' },
};

/** Returns true once the reader fonts have loaded, or failed to, which leaves the system font. */
export function useAreReaderFontsSettled(): boolean {
  const [isLoaded, error] = useFonts(READER_FONT_ASSETS);
  return isLoaded || error !== null;
}
