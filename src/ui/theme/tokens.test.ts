import { PALETTES, TINT_ALPHA_HEX } from './tokens';

const TINT_OPACITY = parseInt(TINT_ALPHA_HEX, 16) / 255;

function parseColor(color: string) {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255);
}

/** The relative luminance of WCAG 2. */
function getLuminance(channels: number[]) {
  const [red = 0, green = 0, blue = 0] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: number[], background: number[]) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getLowestContrast(foregrounds: string[], backgrounds: string[]) {
  const contrasts = foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => getContrast(parseColor(foreground), parseColor(background))),
  );
  return Math.min(...contrasts);
}

function blendTint(accent: number[], background: number[]) {
  return background.map((channel, index) => channel + (accent[index]! - channel) * TINT_OPACITY);
}

test('measures black on white as 21:1', () => {
  expect(getLowestContrast(['#000000'], ['#FFFFFF'])).toBeCloseTo(21);
});

describe.each(Object.entries(PALETTES))('the %s theme', (_themeName, palette) => {
  const { background, surface, fill, text, secondaryText, danger, onAccent, outline } = palette;
  const accents = Object.values(palette.accents);
  const textColors = [text, secondaryText, danger, ...accents];

  test('has 5.5:1 for text on the background and on a surface', () => {
    expect(getLowestContrast(textColors, [background, surface])).toBeGreaterThanOrEqual(5.5);
  });

  test('has 4.5:1 for text on a filled control', () => {
    expect(getLowestContrast(textColors, [fill])).toBeGreaterThanOrEqual(4.5);
  });

  test('has 5.5:1 for the label of the main button', () => {
    expect(getLowestContrast([onAccent], accents)).toBeGreaterThanOrEqual(5.5);
  });

  test('has 3:1 for the outline of a control or a locked badge', () => {
    expect(getLowestContrast([outline], [background, surface, fill])).toBeGreaterThanOrEqual(3);
  });

  test('has 3:1 for the thumb of a switch that is off', () => {
    expect(getLowestContrast([onAccent], [outline])).toBeGreaterThanOrEqual(3);
  });

  test('has 3:1 for the icon on a swipe to delete', () => {
    expect(getLowestContrast([onAccent], [danger])).toBeGreaterThanOrEqual(3);
  });

  test.each([0, 1, 2, 3, 4])('has 4.5:1 for the day on heatmap bin %d', (binIndex) => {
    const { onHeatmapBins, heatmapBins } = palette;

    expect(
      getLowestContrast([onHeatmapBins[binIndex]!], [heatmapBins[binIndex]!]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(accents)('has 4.5:1 for the accent %s on its own tint', (accent) => {
    // The base with the least contrast: only a dark theme tints a segment on `fill`.
    const tint = blendTint(parseColor(accent), parseColor(palette.isDark ? fill : background));

    expect(getContrast(parseColor(accent), tint)).toBeGreaterThanOrEqual(4.5);
  });
});
