import { describe, expect, test } from 'vitest';

import { brand } from './brand';
import { getToneTextColor, palettes } from './palettes';

const MIN_CONTRAST = 4.5;
const SURFACES = ['background', 'card', 'sheet'] as const;
const TONES = ['accent', 'neutral', 'success', 'warning', 'danger'] as const;
const TEXT_COLORS = [
  'text',
  'textSecondary',
  'textTertiary',
  'accent',
  'success',
  'warning',
  'danger',
] as const;

function parseColor(hexColor: string) {
  const [red, green, blue, alpha = 1] = hexColor
    .match(/[0-9a-f]{2}/gi)!
    .map((pair) => parseInt(pair, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

/** Returns the WCAG relative luminance of `color` drawn over the opaque `surface`. */
function getLuminance(color: string, surface: string) {
  const { channels, alpha } = parseColor(color);
  const [red, green, blue] = parseColor(surface)
    .channels.map((surfaceChannel, index) => channels[index] * alpha + surfaceChannel * (1 - alpha))
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor: string, fill: string, surface = fill) {
  const luminances = [getLuminance(textColor, surface), getLuminance(fill, surface)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('measures 21:1 for black on white', () => {
  expect(getContrast(brand.black, brand.white)).toBeCloseTo(21);
});

describe.each(Object.entries(palettes))('the %s palette reaches 4.5:1', (_scheme, colors) => {
  describe.each([...SURFACES, 'highlight'] as const)('on the %s', (surface) => {
    test.each(TEXT_COLORS)('for %s', (textColor) => {
      expect(getContrast(colors[textColor], colors[surface])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
  });

  describe.each(SURFACES)('over the %s', (surface) => {
    test.each(TONES)('for the %s tone on its own tint', (tone) => {
      const foreground = colors[getToneTextColor(tone)];
      const { tint } = colors.tones[tone];

      expect(getContrast(foreground, tint, colors[surface])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    test.each(TONES)("for a banner's texts on the %s tint", (tone) => {
      const { tint } = colors.tones[tone];

      const contrasts = [colors.text, colors.textSecondary, colors.accent].map((textColor) =>
        getContrast(textColor, tint, colors[surface]),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    test('for text on a control', () => {
      const contrast = getContrast(colors.text, colors.control, colors[surface]);

      expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
  });

  test.each([colors.accentFill, colors.alertFill, colors.dangerFill, ...brand.buttonGradient])(
    'for text on the fill %s',
    (fill) => {
      expect(getContrast(colors.onFill, fill)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );
});
