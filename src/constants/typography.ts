/** One family name per face: on Android, `fontWeight` or `fontStyle` on a loaded font selects the system font. */
export const FONTS = {
  regular: 'Figtree_400Regular',
  italic: 'Figtree_400Regular_Italic',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  boldItalic: 'Figtree_700Bold_Italic',
  mono: 'IBMPlexMono_400Regular',
} as const;

/** The limit of the system text size for labels in bars of fixed height, and for text that is already large. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const TEXT_STYLES = {
  screenTitle: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.5 },
  dialogTitle: { fontFamily: FONTS.bold, fontSize: 21, lineHeight: 28 },
  cardTitle: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  rowLabel: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  editor: { fontFamily: FONTS.mono, fontSize: 15, lineHeight: 24 },
  code: { fontFamily: FONTS.mono, fontSize: 14, lineHeight: 22 },
  previewBody: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 26 },
  previewHeading1: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.3 },
  previewHeading2: { fontFamily: FONTS.bold, fontSize: 21, lineHeight: 28 },
  previewHeading3: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 26 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
