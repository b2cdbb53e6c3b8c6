// Each weight is its own family, named by the TTF's PostScript name, so no style sets fontWeight.

export const FONTS = {
  mono: 'IBMPlexMono-Regular',
  monoSemiBold: 'IBMPlexMono-SemiBold',
  sans: 'IBMPlexSans-Regular',
  sansSemiBold: 'IBMPlexSans-SemiBold'
}

export const MAX_FONT_SCALE = 2

// For text in a bar or grid whose width is fixed.
export const MAX_COMPACT_FONT_SCALE = 1.3

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.monoSemiBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  header: { fontFamily: FONTS.monoSemiBold, fontSize: 18, lineHeight: 22 },
  button: {
    fontFamily: FONTS.monoSemiBold, fontSize: 15, lineHeight: 20, letterSpacing: 0.5, textTransform: 'uppercase'
  },
  label: {
    fontFamily: FONTS.monoSemiBold, fontSize: 13, lineHeight: 16, letterSpacing: 0.7, textTransform: 'uppercase'
  },
  mono: { fontFamily: FONTS.mono, fontSize: 14, lineHeight: 18 },
  monoStrong: { fontFamily: FONTS.monoSemiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.monoSemiBold, fontSize: 12, lineHeight: 16 },
  name: { fontFamily: FONTS.sansSemiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.sans, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.sansSemiBold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: FONTS.sans, fontSize: 15, lineHeight: 20 },
  detailStrong: { fontFamily: FONTS.sansSemiBold, fontSize: 15, lineHeight: 20 }
}
