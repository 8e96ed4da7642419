import {colors} from '../../src/theme/colors';
import {typography} from '../../src/theme/typography';

function calculateLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstName, secondName) {
  const luminances = [firstName, secondName].map(
    name => calculateLuminance(colors[name]) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances);
}

function pairColors(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );
}

const SURFACES = ['background', 'card', 'resultCard'];

test.each([
  ...pairColors(
    [
      'text',
      'secondaryText',
      'accent',
      'input',
      'success',
      'warning',
      'danger',
    ],
    SURFACES,
  ),
  ...pairColors(['textOnFill'], ['accent', 'warning', 'danger']),
  ['text', 'raised'],
])('%s text on %s has a contrast of 7:1', (foreground, background) => {
  expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(7);
});

test.each([
  ...pairColors(['controlBorder'], SURFACES),
  ['raisedBorder', 'raised'],
])('%s on %s has a contrast of 3:1', (border, background) => {
  expect(calculateContrast(border, background)).toBeGreaterThanOrEqual(3);
});

test('no text is smaller than 12', () => {
  expect(
    Math.min(...Object.values(typography).map(style => style.fontSize)),
  ).toBeGreaterThanOrEqual(12);
});
