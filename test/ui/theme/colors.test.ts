import { darkColors, lightColors } from '../../../src/ui/theme/colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColors = ['text', 'textSecondary', 'accent', 'info', 'ok', 'warning', 'critical'];
const surfaces = ['background', 'surface', 'tile', 'criticalSurface'];
const pairs = [
  ...textColors.flatMap((text) => surfaces.map((surface) => [text, surface])),
  ['textOnOutput', 'outputOn'],
  ['textSecondaryOnOutput', 'outputOn'],
  ['textOnStop', 'stop'],
];

test.each([
  ['dark', darkColors],
  ['light', lightColors],
])('%s text colours reach a contrast of 4.5 on their surfaces', (_theme, colors) => {
  const failingPairs = pairs.filter(
    ([text, surface]) => getContrast(colors[text], colors[surface]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
