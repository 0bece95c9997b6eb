import { brand } from './brand';

export type ColorScheme = 'dark' | 'light';
export type Tone = 'accent' | 'neutral' | 'success' | 'warning' | 'danger';

/** Returns `hexColor` (#RRGGBB) as #RRGGBBAA, with `opacity` from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.floor(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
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
};

export const palettes: Record<ColorScheme, Palette> = { dark, light };

export type TextColor =
  'text' | 'textSecondary' | 'textTertiary' | 'onFill' | 'background' | Exclude<Tone, 'neutral'>;

export function getToneTextColor(tone: Tone): TextColor {
  return tone === 'neutral' ? 'textSecondary' : tone;
}

export function getToneColors(colors: Palette, tone: Tone) {
  const foreground = colors[getToneTextColor(tone)];
  return {
    foreground,
    tint: applyOpacity(foreground, 0.12),
    border: applyOpacity(foreground, 0.32),
  };
}
