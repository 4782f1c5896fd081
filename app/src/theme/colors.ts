const lightColors = {
  background: "#F5F6F8",
  surface: "#FFFFFF",
  surfaceMuted: "#EEF0F3",
  surfaceRaised: "#FFFFFF",
  border: "#E5E7EB",
  borderStrong: "#868F9D",
  text: "#111827",
  textSecondary: "#586173",
  primary: "#15773A",
  onPrimary: "#FFFFFF",
  primaryTint: "#E6F3EA",
  brandSurface: "#14432F",
  onBrandSurface: "#FFFFFF",
  onBrandSurfaceSecondary: "#BFE0CB",
  danger: "#B91C1C",
  dangerTint: "#FDECEC",
  warning: "#92500A",
  warningTint: "#FDF1DC",
  info: "#1D4ED8",
  infoTint: "#E8EFFD",
  diagnosis: "#6D28D9",
  diagnosisTint: "#F1EBFD",
  authBackground: "#FBF7EE",
  overlay: "rgba(17, 24, 39, 0.45)",
  shadow: "rgba(17, 24, 39, 0.12)",
  dangerSurface: "#B91C1C",
  onDangerSurface: "#FFFFFF",
  brandAccent: "#4ADE80",
  brandTrack: "rgba(255, 255, 255, 0.2)",
  viewerBackground: "#000000",
  onViewer: "#FFFFFF",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: "#0B1220",
  surface: "#141C2B",
  surfaceMuted: "#1E293B",
  surfaceRaised: "#3A4860",
  border: "#273244",
  borderStrong: "#6B778C",
  text: "#F8FAFC",
  textSecondary: "#A3ADBD",
  primary: "#4ADE80",
  onPrimary: "#06240F",
  primaryTint: "#14332A",
  brandSurface: "#17503A",
  onBrandSurface: "#FFFFFF",
  onBrandSurfaceSecondary: "#BFE0CB",
  danger: "#FCA5A5",
  dangerTint: "#3B1D26",
  warning: "#FCD34D",
  warningTint: "#362D1B",
  info: "#93C5FD",
  infoTint: "#182B4B",
  diagnosis: "#C4B5FD",
  diagnosisTint: "#282350",
  authBackground: "#0B1220",
  overlay: "rgba(0, 0, 0, 0.62)",
  shadow: "rgba(0, 0, 0, 0.45)",
  dangerSurface: "#B91C1C",
  onDangerSurface: "#FFFFFF",
  brandAccent: "#4ADE80",
  brandTrack: "rgba(255, 255, 255, 0.2)",
  viewerBackground: "#000000",
  onViewer: "#FFFFFF",
};

export const COLORS_BY_SCHEME = { light: lightColors, dark: darkColors };

/** Scanners expect dark modules on a light ground, in either scheme. */
export const QR_CODE_COLORS = { dark: "#000000", light: "#FFFFFF" };

/** Each tone is a foreground color with the tinted background that it is legible on. */
export const TONES = {
  neutral: { foreground: "textSecondary", background: "surfaceMuted" },
  primary: { foreground: "primary", background: "primaryTint" },
  info: { foreground: "info", background: "infoTint" },
  warning: { foreground: "warning", background: "warningTint" },
  danger: { foreground: "danger", background: "dangerTint" },
  diagnosis: { foreground: "diagnosis", background: "diagnosisTint" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
