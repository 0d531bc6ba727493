import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/constants/palette';

// WCAG 2.2 level AA.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const TONES = ['primary', 'success', 'warning', 'accent', 'danger', 'neutral'];
const SURFACES = ['background', 'surface', 'surfaceMuted'];

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...listPairs(
    ['text', 'textSecondary', ...TONES.map(tone => `${tone}Text`)],
    SURFACES,
  ),
  ...TONES.map(tone => [`${tone}Text`, `${tone}Tint`]),
  ...listPairs(
    ['onPrimary', 'onPrimaryMuted'],
    ['gradientStart', 'gradientEnd', 'photoBackground'],
  ),
  ...listPairs(['onPrimary'], ['primary', 'danger', 'photoLabel']),
  ['inverseText', 'onPrimary'],
];

const GRAPHIC_PAIRS = [
  ['controlBorder', 'surface'],
  ['primary', 'surface'],
  ['onPrimary', 'controlBorder'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexDigits => {
    const channel = parseInt(hexDigits, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('computes the known contrast of #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test('defines the same tokens in both palettes', () => {
  expect(Object.keys(DARK_PALETTE)).toEqual(Object.keys(LIGHT_PALETTE));
});

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (colorScheme, palette) => {
  test.each(TEXT_PAIRS)(
    'has text contrast for %s on %s',
    (foreground, background) => {
      expect(
        getContrast(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(GRAPHIC_PAIRS)(
    'has control contrast for %s on %s',
    (foreground, background) => {
      expect(
        getContrast(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );
});
