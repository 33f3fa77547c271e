import type { TextStyle } from "react-native"

export const colors = {
  background: "#FFFFFF",
  surface: "#F5F6F8",
  divider: "#E5E6EA",
  border: "#C9CCD4",
  text: "#111318",
  textMuted: "#5F6470",
  textInverse: "#FFFFFF",
  textInverseMuted: "#C4CCF2",
  surfaceInverse: "#2B2E38",

  accent: "#1F45D6",
  accentTint: "#EBEFFF",
  contact: "#0B8793",
  contactText: "#086A74",
  contactTint: "#E3F5F6",

  goodText: "#0B7A43",
  goodFill: "#12985A",
  goodTint: "#E4F6EC",
  goodRange: "#BDE7CF",
  warnText: "#955800",
  warnFill: "#CF7D00",
  warnTint: "#FFF3DC",
  poorText: "#C21F2B",
  poorFill: "#E5313D",
  poorTint: "#FDEBEC",
  highlight: "#FFE08A",

  callBackgroundTop: "#1B2A78",
  callBackgroundBottom: "#0E1330",
  callSurface: "rgba(255, 255, 255, 0.12)",
  callRep: "#7F95FF",
  callContact: "#4FD1D9",
  callCue: "#FFD166",
} as const

export type ColorName = keyof typeof colors

/** Colors that belong together. Every API `Band` is also a tone. */
export const tones = {
  accent: { text: "accent", fill: "accent", tint: "accentTint" },
  contact: { text: "contactText", fill: "contact", tint: "contactTint" },
  neutral: { text: "textMuted", fill: "textMuted", tint: "surface" },
  good: { text: "goodText", fill: "goodFill", tint: "goodTint" },
  warn: { text: "warnText", fill: "warnFill", tint: "warnTint" },
  poor: { text: "poorText", fill: "poorFill", tint: "poorTint" },
} as const satisfies Record<string, Record<"text" | "fill" | "tint", ColorName>>

export type Tone = keyof typeof tones

/** PostScript names, which both platforms resolve without a `fontWeight`. */
export const fonts = {
  medium: "Montserrat-Medium",
  semiBold: "Montserrat-SemiBold",
  bold: "Montserrat-Bold",
} as const

export const typography = {
  display: {
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 36,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.4,
  },
  subtitle: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>

export const fontScaleLimits = {
  content: 2,
  /** For headings, which are large already. */
  heading: 1.5,
  /** For text in bars and fixed shapes, which cannot grow with it. */
  compact: 1.3,
} as const

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  gutter: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
} as const

export const radii = {
  tag: 7,
  chip: 10,
  bubble: 14,
  card: 20,
  button: 28,
  sheet: 28,
  round: 999,
} as const

export const sizes = {
  button: 50,
  avatar: 40,
  keypadKey: 74,
  touchTarget: 44,
  icon: 20,
  iconLarge: 22,
  header: 48,
} as const

export const shadows = {
  upward: "0 -2px 8px rgba(17, 19, 24, 0.07)",
  raised: "0 1px 3px rgba(17, 19, 24, 0.14)",
  floating: "0 6px 20px rgba(17, 19, 24, 0.24)",
} as const

export const opacities = { pressed: 0.6, disabled: 0.4 } as const

export const durationsMs = { fade: 180, fill: 600, pulse: 800 } as const
