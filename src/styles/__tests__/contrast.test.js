import { themes } from '../themes';

const MIN_CONTRAST_RATIO = 4.5;

/** The WCAG relative luminance of a `#RRGGBB` color. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(colorPair) {
  const luminances = colorPair.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextColorPairs({ colors, tones, categoryTones }) {
  const textColors = [
    colors.text,
    colors.textSecondary,
    colors.accent,
    ...Object.values(tones).map((tone) => tone.text),
  ];
  return [
    ...[colors.screen, colors.surface].flatMap((background) =>
      textColors.map((color) => [color, background]),
    ),
    ...[colors.primary, colors.confirm, colors.destructive, colors.cartBar].map((background) => [
      colors.onSolid,
      background,
    ]),
    ...[...Object.values(tones), ...Object.values(categoryTones)].map((tone) => [
      tone.text,
      tone.tint,
    ]),
  ];
}

test.each(['light', 'dark'])('all text of the %s theme has a contrast of at least 4.5', (name) => {
  const failingPairs = listTextColorPairs(themes[name]).filter(
    (pair) => calculateContrast(pair) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});
