import type { TextStyle } from 'react-native';

const TEXT_VARIANTS = {
  display: { fontSize: 76, fontWeight: '800', lineHeight: 84 },
  numeral: { fontSize: 36, fontWeight: '800', lineHeight: 42 },
  title: { fontSize: 26, fontWeight: '800', lineHeight: 32, letterSpacing: -0.3 },
  brand: { fontSize: 22, fontWeight: '800', lineHeight: 28, letterSpacing: -0.3 },
  section: { fontSize: 20, fontWeight: '800', lineHeight: 26, letterSpacing: -0.2 },
  leadHeadline: { fontSize: 20, fontWeight: '700', lineHeight: 26 },
  headline: { fontSize: 16.5, fontWeight: '700', lineHeight: 22 },
  body: { fontSize: 15, fontWeight: '400', lineHeight: 22 },
  bodyStrong: { fontSize: 15, fontWeight: '700', lineHeight: 20 },
  caption: { fontSize: 13, fontWeight: '400', lineHeight: 18 },
  captionStrong: { fontSize: 13, fontWeight: '700', lineHeight: 18 },
  label: {
    fontSize: 12.5,
    fontWeight: '700',
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  tag: {
    fontSize: 11.5,
    fontWeight: '700',
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  tab: { fontSize: 11.5, fontWeight: '500', lineHeight: 16 },
  badge: { fontSize: 12, fontWeight: '700', lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Devanagari has no capitals, so the uppercase variants need a larger size to match. */
const DEVANAGARI_FONT_SIZES: Partial<Record<TextVariant, number>> = {
  label: 14.5,
  tag: 13,
  tab: 12,
};

/** Vowel signs above and below the letters are clipped at a smaller line height. */
export const DEVANAGARI_LINE_HEIGHT = 1.5;

/** The largest system text scale that is applied in bars, where a label cannot wrap. */
export const BAR_FONT_SCALE_LIMIT = 1.3;

export function getTextStyle(variant: TextVariant, isDevanagari: boolean): TextStyle {
  const style = TEXT_VARIANTS[variant];
  if (!isDevanagari) return style;
  const fontSize = DEVANAGARI_FONT_SIZES[variant] ?? style.fontSize;
  return {
    fontSize,
    fontWeight: style.fontWeight,
    lineHeight: Math.ceil(fontSize * DEVANAGARI_LINE_HEIGHT),
  };
}
