import { PALETTES } from './roles';
import { TONES } from './tones';

/** WCAG 2 level AA for normal text. */
const MIN_CONTRAST = 4.5;
const WHITE = [255, 255, 255];
const BLACK = [0, 0, 0];

// Each pair is [text role, background role].
const TONE_PAIRS = Object.values(TONES).map(({ content, className }) => [
  content,
  className.replace('bg-', ''),
]);
const BUTTON_PAIRS = [
  ['on-accent', 'accent'],
  ['on-accent-container', 'accent-container'],
  ['on-success-container', 'success-container'],
  ['on-danger', 'danger'],
  ['on-surface', 'background'],
  ['on-surface', 'surface-2'],
  ['on-surface', 'surface-3'],
  ['accent', 'background'],
];
const TEXT_PAIRS = [
  ['on-surface', 'surface-1'],
  ['on-surface-variant', 'background'],
  ['on-surface-variant', 'surface-1'],
  ['on-surface-variant', 'surface-2'],
  ['on-surface-variant', 'surface-3'],
  ['accent', 'surface-1'],
  ['sound', 'surface-1'],
  ['success', 'surface-1'],
  ['warning', 'surface-1'],
  ['danger', 'surface-1'],
  ['danger', 'background'],
  ['background', 'on-surface'],
];
const VIEWFINDER_PAIRS = [
  ['on-panel-variant', 'panel'],
  ['sound', 'panel'],
  ['success', 'panel'],
  ['warning', 'panel'],
  ['danger', 'panel'],
  ['viewfinder', 'on-accent-container'],
];

/** Returns the RGB channels of `hexColor` (#rrggbb or #rrggbbaa) drawn over `backdrop`. */
function compositeColor(hexColor, backdrop) {
  const [red, green, blue, alpha = 255] = hexColor.match(/\w\w/g).map((hex) => parseInt(hex, 16));
  return [red, green, blue].map(
    (channel, index) => (channel * alpha + backdrop[index] * (255 - alpha)) / 255,
  );
}

function getRelativeLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** A translucent background lies over video, so the worse of a white and a black frame counts. */
function getContrast(textColor, backgroundColor) {
  const ratios = [WHITE, BLACK].map((frame) => {
    const background = compositeColor(backgroundColor, frame);
    const text = compositeColor(textColor, background);
    const luminances = [text, background].map(getRelativeLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  });
  return Math.min(...ratios);
}

test.each([
  ['#000000', '#ffffff', 21],
  ['#767676', '#ffffff', 4.54],
  ['#ffffff', '#00000000', 1],
])('computes the contrast of %s on %s as %d', (textColor, backgroundColor, expected) => {
  expect(getContrast(textColor, backgroundColor)).toBeCloseTo(expected);
});

describe.each(Object.entries(PALETTES))('the %s scheme', (_scheme, palette) => {
  describe.each([
    ['tones', TONE_PAIRS],
    ['buttons', BUTTON_PAIRS],
    ['text', TEXT_PAIRS],
  ])('%s', (_group, pairs) => {
    test.each(pairs)('meets AA with %s on %s', (text, background) => {
      expect(getContrast(palette[text], palette[background])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
  });
});

describe('the viewfinder, which is always dark', () => {
  const palette = PALETTES.dark;

  test.each(VIEWFINDER_PAIRS)('meets AA with %s on %s', (text, background) => {
    expect(getContrast(palette[text], palette[background])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
