import {colors, tones} from '@shared/constants/theme';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map(at => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair: string[]) {
  const levels = pair.map(color => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const onEach = (inks: string[], grounds: string[]) =>
  inks.flatMap(ink => grounds.map(ground => [ink, ground]));
const below = (ratio: number, pairs: string[][]) =>
  pairs.filter(pair => !(contrast(pair) >= ratio));

const SURFACES = [colors.card, colors.page, colors.inputFill];

test('text meets WCAG AA on every surface and tint', () => {
  const inks = [
    colors.text,
    colors.textSecondary,
    ...Object.values(tones).map(tone => tone.text),
  ];
  const tints = Object.values(tones).map(tone => tone.tint);
  expect(
    below(4.5, [
      ...onEach(inks, [...SURFACES, ...tints, colors.pressed, colors.border]),
      ...onEach([colors.textMuted], [...SURFACES, colors.primaryTint]),
    ]),
  ).toEqual([]);
});

test('buttons, the hero card and the toast meet WCAG AA, pressed or not', () => {
  expect(
    below(4.5, [
      ...onEach(
        [colors.onPrimary, colors.onPrimaryMuted],
        [colors.primary, colors.primaryPressed, colors.toast],
      ),
      ...onEach(
        [tones.info.text],
        [colors.primarySoft, colors.primarySoftPressed],
      ),
      [tones.error.text, colors.errorSoftPressed],
    ]),
  ).toEqual([]);
});

test('the edge of an input stands out three to one', () => {
  expect(below(3, onEach([colors.outline, colors.primary], SURFACES))).toEqual(
    [],
  );
});
