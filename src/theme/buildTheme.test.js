import fs from 'node:fs';
import path from 'node:path';

import { buildTheme } from './buildTheme';
import { COLORS } from './colors';
import { FONT_FAMILIES } from './typography';

const WCAG_AA_TEXT_CONTRAST = 4.5;

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexChannel => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(colorPair) {
  const [darker, lighter] = colorPair
    .map(calculateLuminance)
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05) < WCAG_AA_TEXT_CONTRAST;
}

describe.each(['light', 'dark'])('the %s theme', colorScheme => {
  const { colors, tints } = buildTheme({
    colorScheme,
    language: 'en',
    fontScale: 1,
  });

  test('has readable text on every surface', () => {
    const colorPairs = [
      'text',
      'textSecondary',
      'textMuted',
      'primary',
      'danger',
    ].flatMap(foreground =>
      ['background', 'surface', 'surfaceMuted', 'primarySoft'].map(
        background => [colors[foreground], colors[background]],
      ),
    );

    expect(colorPairs.filter(hasLowContrast)).toEqual([]);
  });

  test('has readable text on every opaque tint', () => {
    const colorPairs = Object.values(tints)
      .filter(({ background }) => background.startsWith('#'))
      .map(({ foreground, background }) => [foreground, background]);

    expect(colorPairs.filter(hasLowContrast)).toEqual([]);
  });
});

test('both colour schemes have the same tokens', () => {
  expect(Object.keys(COLORS.dark)).toEqual(Object.keys(COLORS.light));
});

test('uses exactly the bundled fonts, so no text depends on a system font', () => {
  const { code, ...familiesByStyle } = FONT_FAMILIES;
  const usedFamilies = [
    code,
    ...Object.values(familiesByStyle).flatMap(Object.values),
  ];

  const bundledFamilies = fs
    .readdirSync(path.resolve(__dirname, '../../assets/fonts'))
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(fileName => path.parse(fileName).name);

  expect(new Set(usedFamilies)).toEqual(new Set(bundledFamilies));
});
