import { describe, expect, it } from 'vitest';

import { PALETTES, type ColorName } from '../colors';

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS: ColorName[] = ['textPrimary', 'textMuted', 'primary', 'danger', 'warning'];
const SURFACES: ColorName[] = [
  'background',
  'surface',
  'surfacePressed',
  'surfaceElevated',
  'primaryContainer',
  'dangerContainer',
];
const TEXT_PAIRS: ColorName[][] = [
  ...TEXT_COLORS.flatMap((textColor) => SURFACES.map((surface) => [textColor, surface])),
  ['onPrimary', 'primary'],
  ['onPrimary', 'primaryPressed'],
  ['onPrimary', 'danger'],
];

describe.each(Object.entries(PALETTES))('the %s palette', (_colorScheme, palette) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of 4.5', (textColor, surface) => {
    expect(getContrastRatio(palette[textColor], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });

  it('gives the checkbox outline on a card a contrast of 3', () => {
    expect(getContrastRatio(palette.outline, palette.surface)).toBeGreaterThanOrEqual(3);
  });
});
