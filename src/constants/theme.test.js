import { DARK_COLORS, LIGHT_COLORS } from './theme';

const SURFACES = ['background', 'card', 'field', 'tintGreen', 'tintBlue', 'tintYellow', 'tintPurple', 'tintPink'];
const SURFACES_BY_TEXT_COLOR = {
  text: [...SURFACES, 'track', 'raised'],
  textSecondary: [...SURFACES, 'track'],
  link: SURFACES,
  error: SURFACES,
  onBrand: ['brand'],
  onHeader: ['header'],
  onHeaderSecondary: ['header'],
  onInverse: ['inverse', 'onBrand'],
  brand: ['inverse'],
  // The label of a destructive button.
  card: ['error'],
};

/** Returns the relative luminance that WCAG 2 defines. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries({ light: LIGHT_COLORS, dark: DARK_COLORS }))('%s theme', (_name, colors) => {
  test.each(Object.entries(SURFACES_BY_TEXT_COLOR))('%s has a contrast of 4.5:1 on its surfaces', (color, surfaces) => {
    expect(surfaces.filter((surface) => computeContrastRatio(colors[color], colors[surface]) < 4.5)).toEqual([]);
  });
});

test("the dark Dashboard's yellow figure has a contrast of 4.5:1", () => {
  expect(computeContrastRatio(DARK_COLORS.brand, DARK_COLORS.card)).toBeGreaterThanOrEqual(4.5);
});
