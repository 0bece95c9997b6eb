import { brand } from './brand';

export type ColorScheme = 'dark' | 'light';
export type Tone = 'accent' | 'neutral' | 'success' | 'warning' | 'danger';

/** Returns `hexColor` (#RRGGBB) as #RRGGBBAA, with `opacity` from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.floor(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

interface ToneColors {
  /** For borders and rings. It never carries text, so it can be brighter than the tone's text. */
  hue: string;
  /** The surface behind the tone's text. */
  tint: string;
}

function createTone(hue: string, tint = applyOpacity(hue, 0.12)): ToneColors {
  return { hue, tint };
}

const dark = {
  background: '#0F1115',
  card: '#161A22',
  sheet: '#1A1F29',
  /** The surface of unread and selected content. */
  highlight: '#1F1E36',
  border: applyOpacity(brand.white, 0.1),
  control: applyOpacity(brand.white, 0.07),
  switchTrack: applyOpacity(brand.white, 0.2),
  shadow: applyOpacity(brand.black, 0.45),
  scrim: applyOpacity(brand.black, 0.6),
  text: '#F2F6FA',
  textSecondary: '#A9B1BF',
  textTertiary: '#8B93A3',
  accent: '#A98EFF',
  accentFill: brand.violet as string,
  alertFill: brand.buttonGradient[1],
  dangerFill: '#B92F2F',
  onFill: brand.white,
  success: '#34D399',
  warning: '#FBBF4D',
  danger: '#FF8080',
  tones: {
    accent: createTone(brand.violet, applyOpacity('#A98EFF', 0.12)),
    neutral: createTone('#A9B1BF'),
    success: createTone('#34D399'),
    warning: createTone('#FBBF4D'),
    danger: createTone('#FF8080'),
  } satisfies Record<Tone, ToneColors>,
};

export type Palette = typeof dark;

const light: Palette = {
  background: '#F5F3EE',
  card: brand.white,
  sheet: brand.white,
  highlight: '#F3F0FD',
  border: applyOpacity('#292F3D', 0.12),
  control: applyOpacity('#292F3D', 0.06),
  switchTrack: applyOpacity('#292F3D', 0.2),
  shadow: applyOpacity('#292F3D', 0.16),
  scrim: applyOpacity('#151821', 0.4),
  text: '#151821',
  textSecondary: '#555B69',
  textTertiary: '#666C7A',
  accent: '#5B3FD9',
  accentFill: '#5B3FD9',
  alertFill: brand.buttonGradient[1],
  dangerFill: '#B92F2F',
  onFill: brand.white,
  success: '#086B49',
  warning: '#855200',
  danger: '#B92F2F',
  // The status tints are opaque, because a translucent one turns gray on the beige background.
  tones: {
    accent: createTone('#5B3FD9'),
    neutral: createTone('#555B69'),
    success: createTone('#10A56F', '#DCF5E9'),
    warning: createTone('#EE9B00', '#FFF1CE'),
    danger: createTone('#E5484D', '#FFEBEA'),
  },
};

export const palettes: Record<ColorScheme, Palette> = { dark, light };

export type TextColor =
  'text' | 'textSecondary' | 'textTertiary' | 'onFill' | 'background' | Exclude<Tone, 'neutral'>;

export function getToneTextColor(tone: Tone): TextColor {
  return tone === 'neutral' ? 'textSecondary' : tone;
}
