import { darkColors, gradients, lightColors, tones } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

function getRelativeLuminance(hexColor: string) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: string[]) {
  const luminances = hexColors.map(color => getRelativeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_ON_SURFACES = [
  'text',
  'textSecondary',
  'accent',
  'success',
  'warning',
  'danger',
].flatMap(foreground =>
  ['background', 'card', 'field'].map(background => [foreground, background])
);
const TEXT_ON_TINTS = Object.values(tones).flatMap(
  ({ foreground, background }) =>
    [foreground, 'text', 'textSecondary'].map(color => [color, background])
);
const TEXT_ON_FILLS = [
  ['onFill', 'primary'],
  ['onFill', 'dangerFill'],
  ['onWhite', 'successBright'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text in the %s theme meets WCAG AA', (_, colors) => {
  const failingPairs = [
    ...TEXT_ON_SURFACES,
    ...TEXT_ON_TINTS,
    ...TEXT_ON_FILLS,
  ].filter(
    ([foreground, background]) =>
      getContrastRatio(colors[foreground], colors[background]) <
      MIN_CONTRAST_RATIO
  );

  expect(failingPairs).toEqual([]);
});

test.each(Object.values(gradients).flat())(
  'text on the gradient color %s meets WCAG AA',
  color => {
    expect(
      getContrastRatio(lightColors.onFillSecondary, color)
    ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  }
);
