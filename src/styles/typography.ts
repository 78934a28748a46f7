/** Each value is a font's PostScript name and its file name in assets/fonts/. */
export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 52, lineHeight: 62 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  subtitle: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 29 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 23 },
  detail: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  /** Text in bars and pills that cannot scroll. */
  control: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  tab: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;

/** Upper bound on the phone's text scale for each variant. Reading text scales to 200%. */
export const maxFontScales: Record<TextVariant, number> = {
  display: 1.2,
  title: 1.4,
  subtitle: 1.5,
  heading: 2,
  body: 2,
  bodyStrong: 2,
  detail: 2,
  caption: 2,
  captionStrong: 2,
  control: 1.3,
  tab: 1.2,
};
