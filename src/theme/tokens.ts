import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { iconBox: 12, field: 16, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const DISABLED_OPACITY = 0.4;

/** PostScript names. Each weight is its own family, so styles never set `fontWeight`. */
export const fontFamily = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  mono: 'JetBrainsMono-Regular',
  monoItalic: 'JetBrainsMono-Italic',
} as const;

// JetBrains Mono would otherwise draw `>=` and `->` as single symbols.
const NO_LIGATURES: Pick<TextStyle, 'fontVariant'> = {
  fontVariant: ['no-common-ligatures', 'no-contextual'],
};

export const typography = {
  display: { fontFamily: fontFamily.semiBold, fontSize: 40, lineHeight: 46, letterSpacing: -1 },
  hero: { fontFamily: fontFamily.semiBold, fontSize: 32, lineHeight: 42, letterSpacing: -0.8 },
  value: { fontFamily: fontFamily.semiBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  title: { fontFamily: fontFamily.semiBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamily.semiBold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fontFamily.semiBold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 20 },
  bodyMedium: { fontFamily: fontFamily.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamily.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamily.regular, fontSize: 12, lineHeight: 16 },
  captionMedium: { fontFamily: fontFamily.medium, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fontFamily.medium, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: fontFamily.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: fontFamily.mono, fontSize: 13, lineHeight: 20, ...NO_LIGATURES },
  monoSmall: { fontFamily: fontFamily.mono, fontSize: 12, lineHeight: 16, ...NO_LIGATURES },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
