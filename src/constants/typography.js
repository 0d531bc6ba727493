// One family a weight, and no fontWeight: Android finds an asset font by its
// file name.
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const { regular, medium, semiBold, bold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: {
    fontFamily: bold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  screenTitle: {
    fontFamily: bold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.5,
  },
  // figure and amount have no lineHeight, with which adjustsFontSizeToFit can
  // shrink text to its minimum on iOS.
  figure: { fontFamily: bold, fontSize: 22, letterSpacing: -0.4 },
  title: {
    fontFamily: bold,
    fontSize: 19,
    lineHeight: 25,
    letterSpacing: -0.3,
  },
  heading: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  amount: {
    fontFamily: semiBold,
    fontSize: 15,
    fontVariant: ['tabular-nums'],
  },
  // A lineHeight would misalign the text of a one-line TextInput on iOS.
  input: { fontFamily: regular, fontSize: 16 },
  lead: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: regular, fontSize: 11, lineHeight: 16 },
  badge: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
};
