import type {TextStyle} from 'react-native';

// A family selects the weight. With fontWeight, Android would look for a
// `_bold` file and fall back to the system font.
export const fonts = {
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
  mono: 'JetBrainsMono-Bold',
} as const;

const tabular: TextStyle = {fontVariant: ['tabular-nums']};
// Never for units or typed text: mΩ would become MΩ.
const capitals: TextStyle = {textTransform: 'uppercase', letterSpacing: 0.8};

export const typography = {
  display: {
    fontFamily: fonts.extraBold,
    fontSize: 26,
    lineHeight: 32,
    ...tabular,
  },
  title: {fontFamily: fonts.extraBold, fontSize: 19, lineHeight: 25},
  header: {
    fontFamily: fonts.extraBold,
    fontSize: 17,
    lineHeight: 22,
    ...capitals,
  },
  number: {
    fontFamily: fonts.extraBold,
    fontSize: 17,
    lineHeight: 22,
    ...tabular,
  },
  key: {fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26},
  heading: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21},
  body: {fontFamily: fonts.medium, fontSize: 15, lineHeight: 21},
  strong: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19},
  figure: {
    fontFamily: fonts.semiBold,
    fontSize: 14,
    lineHeight: 19,
    ...tabular,
  },
  button: {
    fontFamily: fonts.extraBold,
    fontSize: 14,
    lineHeight: 18,
    ...capitals,
    letterSpacing: 0.4,
  },
  caption: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  small: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16},
  label: {
    fontFamily: fonts.extraBold,
    fontSize: 12,
    lineHeight: 16,
    ...capitals,
  },
  code: {fontFamily: fonts.mono, fontSize: 15, lineHeight: 20},
  largeCode: {fontFamily: fonts.mono, fontSize: 24, lineHeight: 31},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
