import { darkPalette, lightPalette } from './palettes';

const TEXT_PAIRS = [
  ['text', 'background'],
  ['text', 'surface'],
  ['text', 'surfaceRaised'],
  ['text', 'primaryContainer'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'primaryContainer'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surfaceMuted'],
  ['textSecondary', 'imageGradientStart'],
  ['primary', 'background'],
  ['primary', 'surface'],
  ['primary', 'surfaceMuted'],
  ['primary', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ['warning', 'warningContainer'],
  ['error', 'errorContainer'],
  ['error', 'surface'],
  ['error', 'background'],
  ['warning', 'surface'],
  ['onInverse', 'surfaceInverse'],
  ['onInverse', 'headerGradientEnd'],
  ['accent', 'surfaceInverse'],
  ['onInverseSecondary', 'surfaceInverse'],
  ['onInverseSecondary', 'headerGradientEnd'],
];

/** Relative luminance of `hexColor` (`#RRGGBB`), as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s palette', (_scheme, palette) => {
  test.each(TEXT_PAIRS)(
    '%s on %s has a contrast of at least 4.5',
    (foreground, background) => {
      expect(
        getContrastRatio(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(['background', 'surface'])(
    'controlBorder on %s has a contrast of at least 3',
    background => {
      expect(
        getContrastRatio(palette.controlBorder, palette[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
