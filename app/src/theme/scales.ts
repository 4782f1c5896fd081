export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radius = { tile: 12, control: 16, card: 20, tabBar: 22, pill: 999 } as const;

export const sizes = { touchTarget: 44, field: 52, button: 54, tabBar: 62 } as const;

export const MAX_FONT_SCALE = 2;
/** Headers do not scroll, so their text grows less than the content's. */
export const MAX_HEADER_FONT_SCALE = 1.4;

export const fontFamilies = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontFamily: fontFamilies.bold, letterSpacing: -0.5 },
  title: { fontSize: 26, lineHeight: 32, fontFamily: fontFamilies.bold, letterSpacing: -0.5 },
  heading: { fontSize: 19, lineHeight: 25, fontFamily: fontFamilies.bold },
  subheading: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.semiBold },
  body: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.regular },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.semiBold },
  detail: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  label: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.semiBold },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.medium },
  tab: { fontSize: 11, lineHeight: 14, fontFamily: fontFamilies.medium },
} as const;
export type TextVariant = keyof typeof typography;
