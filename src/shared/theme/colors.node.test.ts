import { colors, gradients, tones } from './colors';

/** Returns the channels of `#rrggbb` or `rgba(…)`: red, green, blue and alpha. */
function parseColor(color) {
  return color.startsWith('#')
    ? [...color.match(/\w\w/g).map(channel => parseInt(channel, 16)), 1]
    : color.match(/[\d.]+/g).map(Number);
}

function blendColors(overlay, background) {
  const [overlayChannels, backgroundChannels] = [parseColor(overlay), parseColor(background)];
  const alpha = overlayChannels[3];
  const channels = [0, 1, 2].map(index =>
    Math.round(overlayChannels[index] * alpha + backgroundChannels[index] * (1 - alpha)),
  );
  return `rgba(${channels.join(', ')}, 1)`;
}

function getLuminance(color) {
  const [red, green, blue] = parseColor(color)
    .map(value => value / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground => backgrounds.map(background => [foreground, background]));
}

const allTones = Object.values(tones);
const lightSurfaces = [
  colors.page,
  colors.card,
  colors.inset,
  colors.actionTint,
  colors.dangerTint,
];
const darkSurfaces = gradients.header.stops.flatMap(stop => [
  stop,
  blendColors(colors.onDarkFill, stop),
]);

const textPairs = [
  ...allTones.flatMap(({ text, fill }) =>
    combineColors([text, colors.text, colors.textSecondary], [fill]),
  ),
  ...combineColors([colors.text, colors.action, ...allTones.map(tone => tone.text)], lightSurfaces),
  ...combineColors([colors.placeholder, colors.danger], [colors.page, colors.card]),
  ...combineColors(
    [colors.onDark],
    [colors.danger, colors.pass, tones.neutral.accent, ...gradients.signIn.stops],
  ),
  ...combineColors(
    [colors.onDark, colors.onDarkSecondary, colors.onDarkDanger, colors.onDarkWarning],
    darkSurfaces,
  ),
];

const graphicPairs = [
  ...allTones.map(({ accent }) => [colors.onDark, accent]),
  ...combineColors([colors.onDarkSuccess, colors.onDarkInfo, colors.badge], darkSurfaces),
];

it.each(textPairs)('gives text in %s on %s a contrast of at least 4.5', (text, background) => {
  expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(4.5);
});

it.each(graphicPairs)(
  'gives a graphic in %s on %s a contrast of at least 3',
  (color, background) => {
    expect(getContrastRatio(color, background)).toBeGreaterThanOrEqual(3);
  },
);
