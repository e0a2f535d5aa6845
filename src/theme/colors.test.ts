import { getContrastRatio } from '@/dev/testing/contrast';

import { darkColors, lightColors } from './colors';

const PAGE_SURFACES = ['background', 'surface', 'surfaceRaised', 'sheet', 'sheetControl'];

const BACKGROUNDS_BY_TEXT_COLOR = {
  textPrimary: [...PAGE_SURFACES, 'warningBackground', 'successBackground'],
  textSecondary: PAGE_SURFACES,
  textOpened: ['background', 'surface'],
  accentText: PAGE_SURFACES,
  link: PAGE_SURFACES,
  errorText: PAGE_SURFACES,
  onPrimary: ['primary'],
  onAccent: ['accent'],
  onAlert: ['alertBackground'],
  onMedia: ['mediaBackground'],
  onBanner: ['banner'],
  accent: ['banner'],
};

const PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  it.each(PAIRS)('gives %s on %s a contrast of at least 4.5', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
