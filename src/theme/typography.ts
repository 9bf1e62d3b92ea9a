import type { TextStyle } from 'react-native';

/** Each weight is a separate family: Android resolves a bundled font by its file name. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

const { regular, medium, semiBold, bold } = fontFamilies;

export const typography = {
  hero: { fontFamily: bold, fontSize: 40, lineHeight: 46, letterSpacing: -1 },
  display: {
    fontFamily: bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  headline: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  chip: { fontFamily: medium, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: semiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** `maxFontSizeMultiplier` for labels that share a fixed width, such as tabs and calendar days. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;
