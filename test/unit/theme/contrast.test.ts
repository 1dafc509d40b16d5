import { brandColors, darkColors, getTextTint, lightColors } from '../../../src/theme/colors';
import { typography } from '../../../src/theme/tokens';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['accent', 'blue', 'violet', 'pink', 'warning', 'danger', 'secondaryText'] as const;

function parseChannels(color: string): number[] {
  return color.match(/\w\w/g)!.map(hex => parseInt(hex, 16) / 255);
}

function blend(translucentColor: string, background: string): number[] {
  const channels = parseChannels(translucentColor);
  const alpha = channels[3] ?? 1;
  return parseChannels(background).map((channel, index) => channels[index]! * alpha + channel * (1 - alpha));
}

/** WCAG 2 relative luminance. */
function getLuminance(channels: number[]): number {
  const [red, green, blue] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(textColor: string, backgroundChannels: number[]): number {
  const luminances = [getLuminance(parseChannels(textColor)), getLuminance(backgroundChannels)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('black on white measures 21', () => {
  expect(getContrast('#000000', parseChannels('#FFFFFF'))).toBeCloseTo(21);
});

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('the %s theme', (name, colors) => {
  test.each(['background', 'surface', 'raisedSurface'] as const)('keeps all text legible on %s', ground => {
    const illegibleRoles = (['text', ...TONES] as const).filter(
      role => getContrast(colors[role], parseChannels(colors[ground])) < MIN_TEXT_CONTRAST,
    );

    expect(illegibleRoles).toEqual([]);
  });

  test.each(['background', 'surface'] as const)('keeps each tone legible on its tint over %s', ground => {
    const illegibleTones = TONES.filter(
      tone =>
        getContrast(colors[tone], blend(getTextTint(colors[tone], name === 'dark'), colors[ground])) <
        MIN_TEXT_CONTRAST,
    );

    expect(illegibleTones).toEqual([]);
  });

  test('keeps the label of a filled button legible', () => {
    expect(getContrast(colors.onFill, parseChannels(colors.fill))).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});

test.each([darkColors.text, darkColors.accent, brandColors.leadSecondaryText])(
  '%s is legible on the lightest part of the lead card',
  color => {
    expect(getContrast(color, parseChannels(brandColors.leadGradientStart))).toBeGreaterThan(
      MIN_TEXT_CONTRAST,
    );
  },
);

test('the smallest text is 11 points', () => {
  expect(Math.min(...Object.values(typography).map(style => style.fontSize))).toBe(11);
});
