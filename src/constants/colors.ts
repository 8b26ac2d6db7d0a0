export const PALETTES = {
  dark: {
    background: "#0C0B0A",
    surface: "#1B1918",
    surfaceRaised: "#2B2826",
    border: "#38332F",
    text: "#F5F1EC",
    textSecondary: "#B0A89F",
    accent: "#F0A63C",
    onAccent: "#231500",
    accentText: "#F0A63C",
    accentSurface: "#33250F",
    success: "#96D072",
    danger: "#FF9384",
    dangerSurface: "#3A1815",
    tank1: "#F0A63C",
    tank2: "#6DB8D6",
    scrim: "rgba(0, 0, 0, 0.7)",
    highlight: "#FFFFFF",
  },
  light: {
    background: "#F6F2EC",
    surface: "#FFFFFF",
    surfaceRaised: "#ECE6DC",
    border: "#DDD5C9",
    text: "#1D1A17",
    textSecondary: "#625A51",
    accent: "#EFA233",
    onAccent: "#231500",
    accentText: "#854F00",
    accentSurface: "#FBE9CB",
    success: "#356A14",
    danger: "#B0251D",
    dangerSurface: "#FBE3E0",
    tank1: "#BB7308",
    tank2: "#24759A",
    scrim: "rgba(29, 26, 23, 0.45)",
    highlight: "#FFFFFF",
  },
};

export type ColorScheme = keyof typeof PALETTES;
export type Palette = (typeof PALETTES)[ColorScheme];
export type ColorName = keyof Palette;

export function getTankColorName(tank: number): ColorName {
  return tank === 2 ? "tank2" : "tank1";
}
