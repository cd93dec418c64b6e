import { DARK_COLORS, GRADIENTS, LIGHT_COLORS, OVERLAY_COLORS } from "./colors";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findPairsBelow(minContrast: number, pairs: string[][]) {
  return pairs.filter((pair) => {
    const luminances = pair.map((color) => computeLuminance(color) + 0.05);
    return !(Math.max(...luminances) / Math.min(...luminances) >= minContrast);
  });
}

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("the %s theme", (_, colors) => {
  const tones = Object.values(colors.tones);
  const roads = Object.values(colors.roads);

  test("text has 4.5:1 contrast on every background", () => {
    const textColors = [
      colors.text,
      colors.muted,
      colors.primary,
      ...tones.map((tone) => tone.foreground),
    ];
    const pairs = [colors.background, colors.surface, colors.raised].flatMap((background) =>
      textColors.map((textColor) => [textColor, background]),
    );
    expect(findPairsBelow(MIN_TEXT_CONTRAST, pairs)).toEqual([]);
  });

  test("text has 4.5:1 contrast on its tint or fill", () => {
    const pairs = [
      ...[...tones, ...roads, colors.drivingAlert, colors.toast].map((pair) => [
        pair.foreground,
        pair.background,
      ]),
      [colors.onPrimary, colors.primary],
      [colors.toast.action, colors.toast.background],
    ];
    expect(findPairsBelow(MIN_TEXT_CONTRAST, pairs)).toEqual([]);
  });

  test("road lines have 3:1 contrast on land", () => {
    const pairs = roads.map((road) => [road.line, colors.map.land]);
    expect(findPairsBelow(MIN_GRAPHIC_CONTRAST, pairs)).toEqual([]);
  });
});

test("text has 4.5:1 contrast at both ends of every gradient", () => {
  const pairs = Object.values(GRADIENTS).flatMap((stops) =>
    stops.map((color) => [OVERLAY_COLORS.text, color]),
  );
  expect(findPairsBelow(MIN_TEXT_CONTRAST, pairs)).toEqual([]);
});
