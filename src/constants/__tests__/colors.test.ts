import { PALETTES } from "../colors";

const GROUNDS = ["background", "surface", "surfaceRaised"];

const pairWithGrounds = (foregrounds, grounds, ratio) =>
  foregrounds.flatMap((foreground) =>
    grounds.map((ground) => [foreground, ground, ratio])
  );

const COLOR_PAIRS = [
  ...pairWithGrounds(
    ["text", "textSecondary", "accentText", "success", "danger"],
    GROUNDS,
    4.5
  ),
  ...pairWithGrounds(["tank1", "tank2"], GROUNDS, 3),
  ...pairWithGrounds(
    ["text", "textSecondary", "accentText"],
    ["accentSurface"],
    4.5
  ),
  ...pairWithGrounds(
    ["text", "textSecondary", "danger"],
    ["dangerSurface"],
    4.5
  ),
  ["onAccent", "accent", 4.5],
  ["surface", "tank2", 4.5],
];

/** The relative luminance of WCAG 2. */
function calculateLuminance(hex) {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), "hex")]
    .map((byte) => byte / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(PALETTES))("the %s palette", (_, palette) => {
  test.each(COLOR_PAIRS)(
    "%s on %s reaches %d:1",
    (foreground, ground, minimumRatio) => {
      const luminances = [palette[foreground], palette[ground]].map(
        calculateLuminance
      );

      expect(
        (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
      ).toBeGreaterThanOrEqual(minimumRatio);
    }
  );
});
