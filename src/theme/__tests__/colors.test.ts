import { DARK_COLORS, LIGHT_COLORS } from '../colors';

const SURFACES = ['background', 'card', 'tint', 'mediaBackdrop'];
const TEXT_COLORS = ['text', 'textSecondary', 'primary', 'accent', 'positive', 'danger'];

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('all text in the %s theme has a contrast of at least 4.5', (_, colors) => {
  const pairs = [
    ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
    ['onPrimary', 'primary'],
    ['positive', 'positiveTint'],
  ];
  expect(pairs.filter(([text, surface]) => calculateContrast(colors[text], colors[surface]) < 4.5)).toEqual([]);
});
