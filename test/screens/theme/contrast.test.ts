import { COLORS_BY_SCHEME, TONES } from "@commonkeep/app/src/theme/colors";

/** WCAG 2 relative luminance of `#RRGGBB`. */
function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground: string, background: string) {
  const [darker, lighter] = [foreground, background]
    .map(calculateLuminance)
    .sort((left, right) => left - right);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_PAIRS = [
  ...["text", "textSecondary", "primary", "danger", "warning", "info", "diagnosis"].flatMap(
    (foreground) =>
      ["background", "surface", "surfaceMuted", "authBackground"].map((background) => [
        foreground,
        background,
      ]),
  ),
  ...Object.values(TONES).flatMap(({ foreground, background }) => [
    [foreground, background],
    ["text", background],
  ]),
  ["text", "surfaceRaised"],
  ["onPrimary", "primary"],
  ["onBrandSurface", "brandSurface"],
  ["onBrandSurfaceSecondary", "brandSurface"],
  ["onDangerSurface", "dangerSurface"],
  ["onViewer", "viewerBackground"],
];

describe.each(Object.entries(COLORS_BY_SCHEME))("the %s theme", (_scheme, colors) => {
  it("gives every text color a contrast of at least 4.5 on its surfaces", () => {
    expect(
      TEXT_PAIRS.filter(
        ([foreground, background]) =>
          calculateContrast(colors[foreground], colors[background]) < 4.5,
      ),
    ).toEqual([]);
  });

  it("gives a field's outline a contrast of at least 3", () => {
    expect(calculateContrast(colors.borderStrong, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
