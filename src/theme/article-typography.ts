import { Platform } from 'react-native';

import type { Language } from '@/domain/language';
import type { ReaderFont } from '@/domain/settings';
import { useSettings } from '@/stores/settings';

import { READER_FONT_FAMILIES } from './reader-fonts';
import { DEVANAGARI_LINE_HEIGHT } from './typography';

type TypeStyle = { fontFamily: string; fontSize: number; fontWeight: 'normal'; lineHeight: number };

export type ArticleTypography = Record<
  'headline' | 'heading' | 'subheading' | 'body' | 'small',
  TypeStyle
> & {
  fontFamilies: Record<'regular' | 'bold' | 'italic' | 'monospace', string>;
};

const LINE_HEIGHTS: Record<Language, { body: number; heading: number }> = {
  en: { body: 1.6, heading: 1.28 },
  hi: { body: 1.75, heading: DEVANAGARI_LINE_HEIGHT },
};

const SYSTEM_FAMILIES = Platform.select({
  ios: { serif: 'Georgia', sans: 'System', monospace: 'Menlo' },
  default: { serif: 'serif', sans: 'sans-serif', monospace: 'monospace' },
});

/** Returns the text styles of an article in `lang`, from the reader's font and size. */
export function useArticleTypography(lang: Language): ArticleTypography {
  const font = useSettings((settings) => settings.font);
  const textSizePt = useSettings((settings) => settings.textSizePt);
  return createTypography(font, textSizePt, lang);
}

function createTypography(font: ReaderFont, sizePt: number, lang: Language): ArticleTypography {
  const { regular, bold } = READER_FONT_FAMILIES[font];
  const lineHeights = LINE_HEIGHTS[lang];
  // The bundled fonts have no italic.
  const italic = font === 'serif' ? SYSTEM_FAMILIES.serif : SYSTEM_FAMILIES.sans;
  return {
    fontFamilies: { regular, bold, italic, monospace: SYSTEM_FAMILIES.monospace },
    headline: createStyle(bold, sizePt + 8, lineHeights.heading),
    heading: createStyle(bold, sizePt + 3, lineHeights.heading),
    subheading: createStyle(bold, sizePt + 1, lineHeights.heading),
    body: createStyle(regular, sizePt, lineHeights.body),
    small: createStyle(regular, Math.max(13, sizePt - 4), lineHeights.body),
  };
}

function createStyle(fontFamily: string, fontSize: number, lineHeightRatio: number): TypeStyle {
  return {
    fontFamily,
    fontSize,
    fontWeight: 'normal',
    lineHeight: Math.ceil(fontSize * lineHeightRatio),
  };
}
