import { palettes } from "./colors";

const TONES = ["primary", "accent", "success", "warning", "danger"];

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(colorPair) {
  const luminances = colorPair.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextColorPairs(palette) {
  const backgrounds = [
    palette.background,
    palette.surface,
    palette.surfaceMuted,
    ...palette.backgroundGradient,
  ];
  return [
    ...["text", "textMuted", ...TONES].flatMap((token) =>
      backgrounds.map((background) => [palette[token], background])
    ),
    ...TONES.map((tone) => [palette[tone], palette[`${tone}Muted`]]),
    ...palette.primaryGradient.map((color) => [palette.onPrimary, color]),
    [palette.onPaperMuted, palette.paper],
  ];
}

test.each([
  ["light", 4.5],
  ["dark", 4.5],
  ["highContrast", 7],
])(
  "text in the %s theme has a contrast of at least %d",
  (name, minContrast) => {
    const failingPairs = listTextColorPairs(palettes[name]).filter(
      (pair) => calculateContrast(pair) < minContrast
    );

    expect(failingPairs).toEqual([]);
  }
);
