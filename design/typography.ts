/** One family per weight, because Android cannot select a weight of a font loaded at run time. */
export const FONT_FAMILY = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  headline: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  title: { fontFamily: FONT_FAMILY.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILY.semibold, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
