/** A colour with a meaning, for text, icons, badges and chart series. */
export type Tone = 'accent' | 'blue' | 'violet' | 'pink' | 'warning' | 'danger' | 'secondaryText';

export type ColorRole =
  | Tone
  | 'background'
  | 'surface'
  | 'raisedSurface'
  | 'border'
  | 'text'
  /** Behind filled buttons and selected pills. */
  | 'fill'
  | 'onFill'
  | 'backdrop';

export type Colors = Record<ColorRole, string>;

export const darkColors: Colors = {
  background: '#0B1014',
  surface: '#131A20',
  raisedSurface: '#1B242C',
  border: '#26313B',
  text: '#F2F6F8',
  secondaryText: '#9BAAB6',
  accent: '#35D99A',
  blue: '#6CB2FF',
  violet: '#B49BFF',
  pink: '#FF8FB8',
  warning: '#F5B94A',
  danger: '#FF7A7A',
  fill: '#35D99A',
  onFill: '#04170F',
  backdrop: '#00000099',
};

export const lightColors: Colors = {
  background: '#F4F7F6',
  surface: '#FFFFFF',
  raisedSurface: '#EDF2F0',
  border: '#DDE5E2',
  text: '#0E1714',
  secondaryText: '#55655F',
  accent: '#07734B',
  blue: '#1D63C4',
  violet: '#6B46D9',
  pink: '#B8326B',
  warning: '#8A5A00',
  danger: '#C22B2B',
  fill: '#35D99A',
  onFill: '#04170F',
  backdrop: '#0E171473',
};

/** Colours that are the same in both themes. */
export const brandColors = {
  leadGradientStart: '#11402F',
  leadGradientEnd: '#0C1F1C',
  leadBorder: '#1D4A3A',
  leadSecondaryText: '#A9DCC8',
  logoBackground: '#07180F',
  logoDimRow: '#185C41',
};

const TINT_OPACITY = 0.12;

/** Returns the `#RRGGBB` value of `color` with an alpha channel. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

/** Returns the translucent colour behind an icon of `color`. */
export function getTint(color: string): string {
  return applyOpacity(color, TINT_OPACITY);
}

/** Returns the tint behind text of `color`. A light one is opaque: over the grey background, red text falls below 4.5. */
export function getTextTint(color: string, isDark: boolean): string {
  if (isDark) {
    return getTint(color);
  }
  return color.replace(/\w\w/g, channel =>
    Math.round(parseInt(channel, 16) * TINT_OPACITY + 255 * (1 - TINT_OPACITY)).toString(16),
  );
}
