import { colors, gradients, tones } from './colors';

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(textColors, backgrounds) {
  return textColors.flatMap(text => backgrounds.map(background => [text, background]));
}

const pairs = [
  ...Object.values(tones).map(({ text, fill }) => [text, fill]),
  ...combineColors(
    [colors.text, colors.textSecondary, colors.action],
    [colors.page, colors.card, colors.inset],
  ),
  ...combineColors([colors.placeholder, colors.danger], [colors.page, colors.card]),
  ...combineColors([colors.onDark], [colors.danger, colors.pass, ...gradients.signIn.stops]),
  ...combineColors(
    [colors.onDarkSecondary, colors.onDarkDanger, colors.onDarkWarning],
    gradients.header.stops,
  ),
];

it.each(pairs)('gives %s on %s a contrast of at least 4.5', (text, background) => {
  expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(4.5);
});
