import { getContrastRatio } from '@/dev/testing/contrast';

import { darkColors, lightColors } from './colors';
import { weatherGradients } from './weather-colors';

// Luminance is convex along an sRGB gradient, so the lightest point is one of its ends.
it.each(Object.entries(weatherGradients))(
  'gives text on the %s gradient a contrast of at least 4.5',
  (_name, gradient) => {
    const ratios = [lightColors, darkColors].flatMap(({ onMedia }) =>
      gradient.map((color) => getContrastRatio(onMedia, color)),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  },
);
